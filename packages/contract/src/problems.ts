import type { Problem } from './schemas/failures';

/** What can be wrong with one field. The texts use i18next's placeholders, so the app loads them as they are. */
export const PROBLEM_TEXTS = {
  required: 'Fill this in',
  wrong_type: 'This must be of type {{expected}}',
  not_number: 'Enter a number',
  not_whole: 'Enter a whole number',
  too_low: 'The minimum is {{limit}}',
  too_high: 'The maximum is {{limit}}',
  too_short: 'Use at least {{limit}} characters',
  too_long: 'Use at most {{limit}} characters',
  too_few: 'Choose at least {{limit}}',
  too_many: 'Choose at most {{limit}}',
  not_listed: 'Choose from: {{options}}',
  unreadable: 'This contains characters that cannot be stored',
  malformed: 'This is not in the expected form',
  email: 'Enter an e-mail address, like name@example.com',
  time: 'Enter a time as HH:MM, like 07:30',
  hours_overlap: 'These hours overlap with others',
  hours_too_many: 'Use at most {{limit}} intervals a day',
  date: 'Enter a date as YYYY-MM-DD, like 2027-08-15',
  date_order: 'The last day comes before the first',
  special_days_overlap: 'These dates overlap with others',
  local_time: 'Give a day and time as YYYY-MM-DDTHH:MM, like 2027-01-10T08:00',
  open_at_range: 'Choose a time from today to a year ahead',
  open_at_with_now: 'Ask for either now or a chosen time',
  kept_apart_alone: '“Gluten kept apart” needs the gluten-free category',
  suggestion_empty: 'Choose or write at least one thing',
  suggestion_contradicts: 'A tag cannot be both added and taken away',
  dedicated_outside: 'Only a category that you chose can hold for everything you serve',
  point: 'Give a position as latitude,longitude',
  phone_short: 'This number is too short',
  phone_long: 'This number is too long',
  phone_invalid: 'This is not a phone number we can dial',
} as const;

export type ProblemKey = keyof typeof PROBLEM_TEXTS;

export type FieldProblems = Record<string, Problem>;

/** Options for a zod refinement that fails with the given problem. */
export function failsWith(key: ProblemKey, values?: Problem['values']): { params: Problem } {
  return { params: { key, values } };
}

export function problemText({ key, values }: Problem): string {
  return PROBLEM_TEXTS[key].replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name]));
}
