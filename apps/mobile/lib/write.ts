import type { RefusalCode } from '@breakfast/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiError } from './api/api-error';
import { useIsOnline } from './connectivity';
import { failureText, type RefusalTexts } from './i18n/failure-text';
import { leavesDoubt } from './outcome';
import { refreshReads } from './read';

export interface WriteOptions<Input, Answer> {
  send: (input: Input) => Promise<Answer>;
  /** The paths whose reads this write changes. */
  refreshes?: string[];
  /** Words of this screen's own, for refusals whose general text would mislead. */
  refusalTexts?: RefusalTexts;
  /**
   * Refusals that a write gets because it has happened already. When one follows a try that got no
   * answer, its function finishes the write instead: `{ not_found: async () => {} }` for a deletion.
   */
  afterLostAnswer?: Partial<Record<RefusalCode, (input: Input) => Promise<Answer>>>;
  onSuccess?: (answer: Answer, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
}

/** What a button needs to know of a write. */
export interface WriteStatus {
  isPending: boolean;
  isOffline: boolean;
  /** Why the last try failed, in the user's language. */
  failure: string | null;
}

export interface Write<Input> extends WriteStatus {
  /** Does nothing while an earlier call is under way. */
  run: (input: Input) => void;
  error: Error | null;
  clearError: () => void;
}

export function useWrite<Input = void, Answer = unknown>({
  send,
  refreshes = [],
  refusalTexts,
  afterLostAnswer,
  onSuccess,
  onError,
}: WriteOptions<Input, Answer>): Write<Input> {
  const isOffline = !useIsOnline();
  // State would be too late for two taps in one frame.
  const isUnderWay = useRef(false);
  const isInDoubt = useRef(false);

  async function sendOrFinish(input: Input): Promise<Answer> {
    try {
      return await send(input);
    } catch (error) {
      const code = isInDoubt.current && error instanceof ApiError && error.code;
      const finish = code && afterLostAnswer?.[code];
      if (finish) return finish(input);
      isInDoubt.current = leavesDoubt(error, isInDoubt.current);
      throw error;
    }
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: sendOrFinish,
    onSuccess: (answer, input) => {
      isInDoubt.current = false;
      onSuccess?.(answer, input);
    },
    onError: (failure, input) => onError?.(failure, input),
    onSettled: () => {
      isUnderWay.current = false;
      // Also after a failure: a refusal often means that the screen is out of date.
      void refreshReads(...refreshes);
    },
  });

  return {
    run: (input) => {
      if (isUnderWay.current) return;
      isUnderWay.current = true;
      mutate(input);
    },
    isPending,
    isOffline,
    error,
    failure: error && failureText(error, refusalTexts),
    clearError: () => {
      if (error) reset();
    },
  };
}
