import { useRef } from 'react';
import { leavesDoubt } from './outcome';
import { randomKey } from './random-key';

/** Sends under a new key, or under the last one while the same input is in doubt. */
export function useKeyedSend<Input, Answer>(
  send: (input: Input, key: string) => Promise<Answer>,
): (input: Input) => Promise<Answer> {
  const inDoubt = useRef<{ json: string; key: string } | null>(null);
  return async (input) => {
    const json = JSON.stringify(input);
    const earlier = inDoubt.current?.json === json ? inDoubt.current : null;
    const key = earlier?.key ?? randomKey();
    inDoubt.current = null;
    try {
      return await send(input, key);
    } catch (error) {
      if (leavesDoubt(error, earlier !== null)) inDoubt.current = { json, key };
      throw error;
    }
  };
}
