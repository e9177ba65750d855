import { useRef } from 'react';
import { leavesDoubt } from './outcome';
import { randomKey } from './random-key';

/** Replaces the item with that id, or without one adds it under the key. */
type Save<Input, Saved> = (id: string | null, input: Input, key: string) => Promise<Saved>;

export interface SaveProgress<Input> {
  /** Null until the item is known to exist. */
  id: string | null;
  /** Sent, and perhaps added. */
  addition?: { input: Input; key: string };
}

interface SaveOnce<Input, Saved> {
  save: (input: Input) => Promise<Saved>;
  /** What a later form must start from, to carry on for this one. */
  progress: () => SaveProgress<Input>;
}

/**
 * Saves the one item that a form edits. An addition whose answer was lost is repeated under its key,
 * and then replaced with what the form says now, so that saving again never adds a second.
 */
export function useSaveOnce<Input, Saved extends { id: string }>(
  start: SaveProgress<Input>,
  send: Save<Input, Saved>,
): SaveOnce<Input, Saved> {
  const progress = useRef(start);

  async function save(input: Input): Promise<Saved> {
    if (progress.current.id === null) {
      const wasInDoubt = progress.current.addition !== undefined;
      const addition = progress.current.addition ?? { input, key: randomKey() };
      progress.current = { id: null, addition };
      const added = await send(null, addition.input, addition.key).catch((error: unknown) => {
        if (!leavesDoubt(error, wasInDoubt)) progress.current = { id: null };
        throw error;
      });
      progress.current = { id: added.id };
      if (addition.input === input) return added;
    }
    return send(progress.current.id, input, randomKey());
  }

  return { save, progress: () => progress.current };
}
