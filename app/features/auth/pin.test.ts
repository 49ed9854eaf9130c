import { parsePinInput } from './pin';

test.each([
  ['a typed digit is appended', '48', '481', '481'],
  ['backspace removes a digit', '481926', '48192', '48192'],
  ['autofill keeps a leading zero', '', '012345', '012345'],
  ['autofill replaces the digits that it repeats', '01', '012345', '012345'],
  ['a paste replaces a partial PIN', '48', '48012345', '012345'],
  ['a paste replaces a full PIN', '481926', '481926012345', '012345'],
  ['a digit after a full PIN starts anew', '481926', '4819267', '7'],
  ['a separator after a full PIN is ignored', '481926', '481926,', '481926'],
  ['a spaced PIN is joined', '', '012 345', '012345'],
  ['Devanagari digits are converted', '', '०१२३४५', '012345'],
  ['a pasted SMS gives its PIN', '', 'Valid for 5 minutes: 012345', '012345'],
])('%s', (_description, previousPin, input, expectedPin) => {
  expect(parsePinInput(input, previousPin)).toBe(expectedPin);
});
