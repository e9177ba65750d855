import * as z from 'zod';
import { LIMITS } from '../limits';
import type { FieldProblems, ProblemKey } from '../problems';
import { problemSchema, type Problem } from './failures';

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
