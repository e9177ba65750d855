import { useRef } from 'react';
import { isRefusal } from './api/api-error';
import { randomKey } from './random-key';

/** Replaces the item with that id, or without one adds it under the key. */
type Save<Input, Saved> = (id: string | null, input: Input, key: string) => Promise<Saved>;

/**
 * Saves the one item that a form edits. An addition whose answer was lost is repeated under its key,
 * and then replaced with what the form says now, so that saving again never adds a second.
 */
export function useSaveOnce<Input, Saved extends { id: string }>(
  item: Saved | null | undefined,
  save: Save<Input, Saved>,
): (input: Input) => Promise<Saved> {
  const id = useRef(item?.id ?? null);
  const addition = useRef<{ input: Input; key: string }>(null);
  return async (input) => {
    if (id.current === null) {
      const first = addition.current ?? { input, key: randomKey() };
      addition.current = first;
      const added = await save(null, first.input, first.key).catch((error: unknown) => {
        // A rate limit turns a request away without looking up its key.
        if (isRefusal(error) && !isRefusal(error, 'slow_down')) addition.current = null;
        throw error;
      });
      id.current = added.id;
      if (first.input === input) return added;
    }
    return save(id.current, input, randomKey());
  };
}
