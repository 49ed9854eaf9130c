import { z } from 'zod/v3';

import {
  type Address,
  type AddressFieldsRequest,
  toRequestError,
} from '@app/api';
import type { en } from '@app/i18n/locales/en';
import { normalizeDigits } from '@app/utils/digits';

/** A field's error message is the key of its text under `addresses.errors`. */
export type FieldErrorKey = keyof typeof en.addresses.errors;

const MAX_FIELD_LENGTH = 200;
const INPUT_FIELDS = [
  'label',
  'line1',
  'landmark',
  'areaId',
  'pincode',
] as const;

export type InputField = (typeof INPUT_FIELDS)[number];

const textSchema = z.string().trim().max(MAX_FIELD_LENGTH, 'tooLong');

export const addressFormSchema = z
  .object({
    label: textSchema.min(1, 'labelRequired'),
    line1: textSchema.min(1, 'line1Required'),
    landmark: textSchema,
    areaId: z.string().min(1, 'areaRequired'),
    pincode: z
      .string()
      .transform(text => normalizeDigits(text).replace(/[\s-]/g, ''))
      .pipe(
        z
          .string()
          .regex(/^\d{6}$/, 'pincodeLength')
          .regex(/^[1-9]/, 'pincodeLeadingZero'),
      ),
    coordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  })
  .transform(({ landmark, coordinates, ...fields }): AddressFieldsRequest => ({
    ...fields,
    landmark: landmark || null,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
  }));

export type AddressFormValues = z.input<typeof addressFormSchema>;

export function createBlankValues(areaId: string): AddressFormValues {
  return {
    label: 'Home',
    line1: '',
    landmark: '',
    areaId,
    pincode: '',
    coordinates: null,
  };
}

export function toFormValues(address: Address): AddressFormValues {
  const { label, line1, landmark, areaId, pincode, lat, lng } = address;
  return {
    label,
    line1,
    landmark: landmark ?? '',
    areaId,
    pincode,
    coordinates: lat === null || lng === null ? null : { lat, lng },
  };
}

/** Returns the inputs that the server refused. It is empty if `error` is about no input. */
export function listRefusedFields(
  error: unknown,
): [InputField, FieldErrorKey][] {
  const { code, fields = {} } = toRequestError(error);
  if (code === 'area_inactive') {
    return [['areaId', 'areaUnavailable']];
  }
  return INPUT_FIELDS.filter(name => name in fields).map(name => [
    name,
    name === 'areaId' ? 'areaUnavailable' : 'invalid',
  ]);
}
