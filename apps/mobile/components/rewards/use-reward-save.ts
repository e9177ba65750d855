import type { Reward, RewardInput, RewardList } from '@breakfast/contract';
import { useRef } from 'react';
import { isRefusal } from '@/lib/api/api-error';
import { request } from '@/lib/api/client';
import { rewardsRead, saveReward } from '@/lib/api/rewards';
import { useSaveOnce } from '@/lib/use-save-once';

const FIELDS = ['title', 'cost', 'active'] as const;

export interface RewardConflict {
  /** The reward as another device has saved it. */
  stored: Reward;
  /** What that device changed, and which of those this form has left alone. */
  changed: (keyof RewardInput)[];
  untouched: (keyof RewardInput)[];
}

interface RewardSave {
  save: (input: RewardInput) => Promise<Reward>;
  /** Why the last save was refused as stale. The next one is made on top of that version. */
  conflict: () => RewardConflict | null;
}

export function useRewardSave(venueId: string, reward: Reward | undefined): RewardSave {
  const base = useRef(reward);
  const conflict = useRef<RewardConflict | null>(null);

  async function send(id: string | null, input: RewardInput, key: string): Promise<Reward> {
    const before = base.current;
    conflict.current = null;
    try {
      base.current = await saveReward(venueId, id, { ...input, version: before?.version }, key);
      return base.current;
    } catch (error) {
      if (!before || !isRefusal(error, 'changed_elsewhere')) throw error;
      const { rewards } = await request<RewardList>('GET', rewardsRead(venueId).path);
      const stored = rewards.find((each) => each.id === id) ?? before;
      base.current = stored;
      // As after this form's own save whose answer was lost.
      if (FIELDS.every((name) => stored[name] === input[name])) return stored;
      const changed = FIELDS.filter((name) => stored[name] !== before[name]);
      const untouched = changed.filter((name) => input[name] === before[name]);
      conflict.current = { stored, changed, untouched };
      throw error;
    }
  }

  const { save } = useSaveOnce({ id: reward?.id ?? null }, send);
  return { save, conflict: () => conflict.current };
}
