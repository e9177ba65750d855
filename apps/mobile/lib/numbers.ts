import { currentLanguage } from './i18n';

// Making a formatter is slow, and each row of a list has several numbers.
const formats = new Map<string, Intl.NumberFormat>();

/** A number as the user's language writes it: "4.7" or "4,7". */
export function numberText(value: number, decimals = 0): string {
  const language = currentLanguage();
  const key = `${language} ${decimals}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  return format.format(value);
}

/** "240 m", "1.2 km", "18 km". */
export function distanceText(km: number): string {
  const meters = Math.round(km * 100) * 10;
  if (meters < 1000) return `${meters} m`;
  return `${numberText(km, km < 9.95 ? 1 : 0)} km`;
}

/** A number field's text as input for a schema: blank is missing, and what is no number stays text. */
export function typedNumber(text: string): number | string | undefined {
  const typed = text.trim();
  if (typed === '') return undefined;
  // "1.000" and "1,000" are both a thousand to someone, and no field takes three decimals.
  if (/^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(typed)) return Number(typed.replace(/\D/g, ''));
  return /^-?\d+([.,]\d+)?$/.test(typed) ? Number(typed.replace(',', '.')) : typed;
}
