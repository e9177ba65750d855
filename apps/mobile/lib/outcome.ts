import { ApiError } from './api/api-error';

/**
 * The one rule for "did this write happen?". After a failure, it tells whether that is still unknown.
 * `wasInDoubt` says that an earlier try of the same write got no answer.
 */
export function leavesDoubt(error: unknown, wasInDoubt: boolean): boolean {
  if (!(error instanceof ApiError)) return wasInDoubt;
  if (error.kind === 'no_answer') return true;
  // A proxy, a rate limit or an ended sign-in turns a request away without looking at it.
  const isUnseen = !error.code || error.code === 'slow_down' || error.code === 'not_signed_in';
  return wasInDoubt && isUnseen;
}
