import type { Unseen } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { markSeen, unseenRead } from '@/lib/api/unseen';
import { changeAnswer, useRead } from '@/lib/read';
import { useStage } from '@/stores/session';

type Kind = keyof Unseen;

const NONE: { id: string }[] = [];
const FRESH_MS = 60_000;

/** What has come and has not been looked at, newest first. Each push event renews it. */
export function useUnseen(kind: Kind): { id: string }[] {
  const enabled = useStage() === 'ready';
  return useRead({ ...unseenRead, freshMs: FRESH_MS }, { enabled }).data?.[kind] ?? NONE;
}

/** Tells the server that this, and all before it, has been seen. */
export function settleUnseen(kind: Kind, newest: string): void {
  markSeen({ [kind === 'messages' ? 'messageId' : 'transactionId']: newest }).then(
    () =>
      changeAnswer(unseenRead, (old) => ({
        ...old,
        [kind]: old[kind].filter(({ id }) => Number(id) > Number(newest)),
      })),
    // The badge stays, and the next visit tries again.
    () => undefined,
  );
}

/**
 * Tells the server once the screen in front shows the newest of what was unseen.
 * Returns the ids that are new on this visit to the screen.
 */
export function useMarkSeen(kind: Kind, shown: { id: string }[] | undefined): string[] {
  const isFocused = useIsFocused();
  const unseen = useUnseen(kind);
  const [newIds, setNewIds] = useState<string[]>([]);
  const newest = unseen[0]?.id;
  const isSeen = isFocused && Boolean(shown?.some(({ id }) => id === newest));

  const added = isSeen ? unseen.filter(({ id }) => !newIds.includes(id)) : NONE;
  if (added.length > 0) setNewIds([...newIds, ...added.map(({ id }) => id)]);
  if (!isFocused && newIds.length > 0) setNewIds([]);

  useEffect(() => {
    if (isSeen && newest) settleUnseen(kind, newest);
  }, [isSeen, kind, newest]);
  return newIds;
}
