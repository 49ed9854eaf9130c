import { normalizeDigits } from '@app/utils/digits';
import { formatPhone } from '@app/utils/numberFormats';

export const COUNTRY_CODE = '+91';

// Whitespace, dots, brackets, dashes, and the invisible direction marks that contact apps copy.
const SEPARATOR_PATTERN =
  /[\s.()\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MOBILE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns the Indian mobile number in `text` as E.164, or null if it is not one. */
export function normalizePhone(text: string): string | null {
  const compactText = normalizeDigits(text).replace(SEPARATOR_PATTERN, '');
  const match = MOBILE_NUMBER_PATTERN.exec(compactText);
  return match && `${COUNTRY_CODE}${match[1]}`;
}

/** Formats a valid number as `98765 43210`. Any other text stays as it was typed. */
export function formatPhoneInput(text: string): string {
  const phone = normalizePhone(text);
  return phone ? formatPhone(phone).replace(`${COUNTRY_CODE} `, '') : text;
}
