import { useRef, useState } from 'react';
import { useIsOnline } from './connectivity';
import { failureText } from './i18n/failure-text';
import { refreshReads } from './read';
import type { WriteOptions, WriteStatus } from './write';

interface WriteQueue<Input> extends WriteStatus {
  add: (input: Input) => void;
  /** Those not answered yet, in order. */
  waiting: Input[];
}

/** For a control that is tapped faster than the server answers: each tap counts, and in its turn. */
export function useWriteQueue<Input>({
  send,
  refreshes = [],
  refusalTexts,
}: Pick<WriteOptions<Input, unknown>, 'send' | 'refreshes' | 'refusalTexts'>): WriteQueue<Input> {
  const [waiting, setWaiting] = useState<Input[]>([]);
  const [error, setError] = useState<unknown>(null);
  const last = useRef<Promise<unknown>>(Promise.resolve());

  function add(input: Input): void {
    setWaiting((inputs) => [...inputs, input]);
    setError(null);
    const turn = last.current
      .then(() => send(input))
      .catch(setError)
      .then(() => {
        setWaiting((inputs) => inputs.slice(1));
        if (last.current === turn) void refreshReads(...refreshes);
      });
    last.current = turn;
  }

  return {
    add,
    waiting,
    isPending: waiting.length > 0,
    isOffline: !useIsOnline(),
    failure: error ? failureText(error, refusalTexts) : null,
  };
}
