import { normalizeDigits } from '@app/utils/digits';

export const PIN_LENGTH = 6;

const WHOLE_PIN_PATTERN = /\b\d{6}\b/;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns the PIN after the input changed from `previousPin` to `input`. A
 * pasted PIN or SMS replaces it, and a digit typed after a full PIN starts anew.
 */
export function parsePinInput(input: string, previousPin: string): string {
  const text = normalizeDigits(input);
  const addedText = text.startsWith(previousPin)
    ? text.slice(previousPin.length)
    : text;
  const pastedPin = WHOLE_PIN_PATTERN.exec(addedText)?.[0];
  if (pastedPin) {
    return pastedPin;
  }
  const isRestart =
    previousPin.length === PIN_LENGTH && extractDigits(addedText) !== '';
  return extractDigits(isRestart ? addedText : text).slice(0, PIN_LENGTH);
}
