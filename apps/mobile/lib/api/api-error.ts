import type { FieldProblems, RefusalBody, RefusalCode } from '@breakfast/contract';

/**
 * - `refusal`: the server said no, and changed nothing.
 * - `no_connection`: the phone is offline, so nothing was sent.
 * - `no_answer`: it was sent, and may or may not have been carried out.
 */
type FailureKind = 'refusal' | 'no_connection' | 'no_answer';

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly code: RefusalCode | null;
  readonly problems: FieldProblems;

  constructor(kind: FailureKind, body?: RefusalBody) {
    super(body?.message ?? kind);
    this.kind = kind;
    this.code = body?.error ?? null;
    this.problems = body?.problems ?? {};
  }
}

/** Whether the server refused, for any reason or for the given one. */
export function isRefusal(error: unknown, code?: RefusalCode): boolean {
  return error instanceof ApiError && error.kind === 'refusal' && (!code || error.code === code);
}
