// Its own entry point, so that the phone metadata loads only with the screens that need it.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js';
import type { ProblemKey } from './problems';
import type { Checked } from './schemas/check';

const LENGTH_PROBLEMS: Record<string, ProblemKey> = {
  TOO_SHORT: 'phone_short',
  TOO_LONG: 'phone_long',
};

/** Reads a number as dialled in the country (ISO 3166-1 alpha-2), and gives it in E.164. */
export function readPhone(typed: string, country: string | null): Checked<string> {
  const defaultCountry = country !== null && isSupportedCountry(country) ? country : undefined;
  // A number copied from a phone's contacts comes wrapped in invisible direction marks.
  const dialled = typed.replace(/\p{Cf}/gu, '').trim();
  const number = parsePhoneNumberFromString(dialled, { defaultCountry, extract: false });
  if (number?.isValid()) return { ok: true, value: number.number };
  const fault = validatePhoneNumberLength(dialled, defaultCountry) ?? '';
  return { ok: false, problems: { phone: { key: LENGTH_PROBLEMS[fault] ?? 'phone_invalid' } } };
}

/** A stored number, grouped for reading: "+39 0471 123456". */
export function phoneText(stored: string): string {
  return parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;
}
