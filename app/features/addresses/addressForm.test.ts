import { homeAddress } from '@app/testing/fixtures';

import {
  addressFormSchema,
  listRefusedFields,
  toFormValues,
} from './addressForm';

function parseValues(changes) {
  return addressFormSchema.safeParse({
    ...toFormValues(homeAddress),
    ...changes,
  });
}

test.each(['560 038', '560-038', '५६००३८', ' 560038 '])(
  'pincode "%s" is 560038',
  pincode => {
    expect(parseValues({ pincode }).data.pincode).toBe('560038');
  },
);

test.each([
  ['pincode', '56003', 'pincodeLength'],
  ['pincode', '5600381', 'pincodeLength'],
  ['pincode', '56003a', 'pincodeLength'],
  ['pincode', '060038', 'pincodeLeadingZero'],
  ['label', ' ', 'labelRequired'],
  ['line1', ' ', 'line1Required'],
  ['areaId', '', 'areaRequired'],
])('%s "%s" gives %s', (name, value, errorKey) => {
  expect(parseValues({ [name]: value }).error.issues[0].message).toBe(errorKey);
});

describe.each(['label', 'line1', 'landmark'])('%s', name => {
  test('accepts 200 characters', () => {
    expect(parseValues({ [name]: 'a'.repeat(200) }).success).toBe(true);
  });

  test('refuses 201 characters', () => {
    expect(parseValues({ [name]: 'a'.repeat(201) }).success).toBe(false);
  });
});

test('a blank landmark is sent as null', () => {
  expect(parseValues({ landmark: ' ' }).data.landmark).toBeNull();
});

test('a saved pin is sent back unchanged', () => {
  const values = toFormValues({ ...homeAddress, lat: 12.97, lng: 77.64 });

  expect(parseValues(values).data).toMatchObject({ lat: 12.97, lng: 77.64 });
});

test('a refusal of a field that has no input is left to the banner', () => {
  const error = { code: 'validation_failed', fields: { lat: ['max_value'] } };

  expect(listRefusedFields(error)).toEqual([]);
});
