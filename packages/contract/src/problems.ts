import { z } from 'zod';
import { LIMITS } from './limits';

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
  dedicated_outside: 'Only a category that you chose can hold for everything you serve',
  point: 'Give a position as latitude,longitude',
  phone_short: 'This number is too short',
  phone_long: 'This number is too long',
  phone_invalid: 'This is not a phone number we can dial',
} as const;

export type ProblemKey = keyof typeof PROBLEM_TEXTS;

export const problemSchema = z.object({
  key: z.enum(Object.keys(PROBLEM_TEXTS) as ProblemKey[]),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
export type FieldProblems = Record<string, Problem>;

/** Options for a zod refinement that fails with the given problem. */
export function failsWith(key: ProblemKey, values?: Problem['values']): { params: Problem } {
  return { params: { key, values } };
}

export function problemText({ key, values }: Problem): string {
  return PROBLEM_TEXTS[key].replace(/{{(\w+)}}/g, (_, name: string) => String(values?.[name]));
}

const BOUND_PROBLEMS: Record<string, readonly [ProblemKey, ProblemKey]> = {
  string: ['too_short', 'too_long'],
  array: ['too_few', 'too_many'],
};

function problemOf(issue: z.core.$ZodIssue): Problem {
  switch (issue.code) {
    case 'custom':
      return problemSchema.safeParse(issue.params).data ?? { key: 'malformed' };
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { key: 'required' };
      if (issue.expected === 'int') return { key: 'not_whole' };
      if (issue.expected === 'number') return { key: 'not_number' };
      return { key: 'wrong_type', values: { expected: issue.expected } };
    case 'too_small':
      return {
        key: BOUND_PROBLEMS[issue.origin]?.[0] ?? 'too_low',
        values: { limit: Number(issue.minimum) },
      };
    case 'too_big':
      return {
        key: BOUND_PROBLEMS[issue.origin]?.[1] ?? 'too_high',
        values: { limit: Number(issue.maximum) },
      };
    case 'invalid_value':
      return { key: 'not_listed', values: { options: issue.values.join(', ') } };
    case 'invalid_format':
      return { key: issue.format === 'email' ? 'email' : 'malformed' };
    default:
      return { key: 'malformed' };
  }
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; problems: FieldProblems };

/** Zod reports on every item before it counts them, which for a body full of them takes a noticeable time. */
function findOverlongList(schema: z.ZodType, input: unknown): string | undefined {
  if (!(schema instanceof z.ZodObject) || typeof input !== 'object' || !input) return undefined;
  for (const field in schema.shape) {
    const value = (input as Record<string, unknown>)[field];
    if (Array.isArray(value) && value.length > LIMITS.listItems) return field;
  }
  return undefined;
}

/** Checks input for a form or a route, and gives the first problem of each top-level field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const overlong = findOverlongList(schema, input);
  if (overlong) {
    const problem: Problem = { key: 'too_many', values: { limit: LIMITS.listItems } };
    return { ok: false, problems: { [overlong]: problem } };
  }
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues) {
    problems[String(issue.path[0] ?? 'body')] ??= problemOf(issue);
  }
  return { ok: false, problems };
}
