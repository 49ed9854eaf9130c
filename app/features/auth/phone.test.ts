import { formatPhoneInput, normalizePhone } from './phone';

test.each([
  '9876543210',
  '+91 98765 43210',
  '09876543210',
  '९८७६५४३२१०',
  '919876543210',
  '0091 98765-43210',
  '+91 (0) 98765.43210',
  '\u202a+91\u00a098765\u201143210\u202c',
])('%s is normalized to E.164', text => {
  expect(normalizePhone(text)).toBe('+919876543210');
});

test('a leading 91 of a 10-digit number is not a country code', () => {
  expect(normalizePhone('9123456789')).toBe('+919123456789');
});

test('6 is the lowest valid first digit', () => {
  expect(normalizePhone('6000000000')).toBe('+916000000000');
});

test.each([
  '',
  '987654321',
  '98765432101',
  '+9198242565487',
  '5876543210',
  '+1 9876543210',
  '+9123456789',
  '98765x43210',
])('"%s" is refused', text => {
  expect(normalizePhone(text)).toBeNull();
});

test('a valid input is shown without its prefix', () => {
  expect(formatPhoneInput('+919876543210')).toBe('98765 43210');
});

test('an invalid input keeps all of its digits', () => {
  expect(formatPhoneInput('+9198242565487')).toBe('+9198242565487');
});
