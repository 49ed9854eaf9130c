import { normalizeDigits } from '@app/utils/digits';

const MAX_WEIGHT_KG = 10_000;

const UNIT_SUFFIX = /(kgs?|किलो)\.?$/i;
/** `1,000` and `1,00,000.5`. Any other comma is a decimal separator, as in `2,5`. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const EXCESS_DECIMALS = /\.\d{2}0*[1-9]/;

type WeightError = 'notNumber' | 'zero' | 'tooHeavy' | 'tooPrecise';

/** `weightKg` is null for an empty or invalid text. */
export interface ParsedWeight {
  weightKg: number | null;
  error?: WeightError;
}

function normalizeWeight(weightText: string): string {
  const text = normalizeDigits(weightText)
    .trim()
    .replace(UNIT_SUFFIX, '')
    .trim();
  return text.replace(/,/g, GROUPED_NUMBER.test(text) ? '' : '.');
}

function findWeightError(text: string): WeightError | undefined {
  if (!DECIMAL_NUMBER.test(text)) {
    return 'notNumber';
  }
  if (Number(text) === 0) {
    return 'zero';
  }
  if (Number(text) > MAX_WEIGHT_KG) {
    return 'tooHeavy';
  }
  return EXCESS_DECIMALS.test(text) ? 'tooPrecise' : undefined;
}

export function parseWeight(weightText: string): ParsedWeight {
  if (weightText.trim() === '') {
    return { weightKg: null };
  }
  const text = normalizeWeight(weightText);
  const error = findWeightError(text);
  return error ? { weightKg: null, error } : { weightKg: Number(text) };
}
