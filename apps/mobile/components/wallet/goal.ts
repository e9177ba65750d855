import type { Balance } from '@breakfast/contract';
import { t } from 'i18next';

/** "15 more for Cornetto", or null when no reward costs more than the balance. */
export function nextGoalText({
  points,
  nextReward,
}: Pick<Balance, 'points' | 'nextReward'>): string | null {
  return (
    nextReward &&
    t('points.wallet.moreFor', { count: nextReward.cost - points, title: nextReward.title })
  );
}

/** "Enough for Cappuccino", or null when the balance covers no reward. */
export function reachedGoalText({ bestReward }: Pick<Balance, 'bestReward'>): string | null {
  return bestReward && t('points.wallet.enoughFor', { title: bestReward.title });
}
