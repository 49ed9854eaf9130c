import { randomInt } from 'node:crypto';

/** Returns 10 digits, as a seller types them. */
export function generatePhone(): string {
  return String(randomInt(6_000_000_000, 9_000_000_000));
}

export function formatE164(phone: string): string {
  return `+91${phone}`;
}
