import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useIsOnline } from './connectivity';
import { failureText, type RefusalTexts } from './i18n/failure-text';
import { refreshReads } from './read';

export interface WriteOptions<Input, Answer> {
  send: (input: Input) => Promise<Answer>;
  /** The paths whose reads this write changes. */
  refreshes?: string[];
  /** Words of this screen's own, for refusals whose general text would mislead. */
  refusalTexts?: RefusalTexts;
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
  onSuccess,
  onError,
}: WriteOptions<Input, Answer>): Write<Input> {
  const isOffline = !useIsOnline();
  // State would be too late for two taps in one frame.
  const isUnderWay = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: (answer, input) => onSuccess?.(answer, input),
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
