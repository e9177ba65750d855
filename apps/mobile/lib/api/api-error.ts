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
  /** All that the server said, for refusals that carry more than a code. */
  readonly body: RefusalBody | undefined;
  readonly problems: FieldProblems;
  /** How long the server asks to wait before the next try. */
  readonly waitSeconds: number | null;

  constructor(kind: FailureKind, body?: RefusalBody, waitSeconds: number | null = null) {
    super(body?.message ?? kind);
    this.kind = kind;
    this.code = body?.error ?? null;
    this.body = body;
    this.problems = body?.problems ?? {};
    this.waitSeconds = waitSeconds;
  }
}

/** Whether the server refused, for any reason or for the given one. */
export function isRefusal(error: unknown, code?: RefusalCode): boolean {
  return error instanceof ApiError && error.kind === 'refusal' && (!code || error.code === code);
}
