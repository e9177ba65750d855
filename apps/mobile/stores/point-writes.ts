import type {
  AwardInput,
  AwardResult,
  Movement,
  Redemption,
  RedemptionWithBalance,
  RedemptionWithHolder,
  Reward,
  TransferInput,
} from '@breakfast/contract';
import { t } from 'i18next';
import { activityRead } from '@/lib/api/points';
import type { KeptWrite } from './kept-writes';
import { rememberFriend } from './recent-friends';
import { resend, sendOnce } from './unconfirmed';

/** An award is in doubt for one customer only, so the merchant can serve the next. */
export const TOPICS = {
  award: (customerCode: string) => `till/award/${customerCode}`,
  confirm: (code: string) => `till/confirm/${code}`,
  till: 'till',
  transfer: 'wallet/transfer',
  redeem: (venueId: string) => `wallet/redeem/${venueId}`,
  wallet: 'wallet',
};

/** The reads that a merchant's write changes. */
export function tillPaths(venueId: string): string[] {
  return ['/customers', '/redemptions', activityRead(venueId).path];
}

/** The reads that a customer's write changes. */
export function walletPaths(venueId: string): string[] {
  return ['/wallet', '/redemptions', `/venues/${venueId}`];
}

export function givePoints(venueId: string, body: AwardInput, name: string): Promise<AwardResult> {
  return sendOnce({
    topic: TOPICS.award(body.customerCode),
    path: '/awards',
    body,
    summary: t('points.pointsTo', { count: body.points, name }),
    refreshes: tillPaths(venueId),
  });
}

export function confirmRedemption(
  { code, title, venueId }: Redemption,
  name: string,
): Promise<RedemptionWithHolder> {
  return sendOnce({
    topic: TOPICS.confirm(code),
    path: `/redemptions/${code}/confirm`,
    summary: t('points.scan.rewardFor', { title, name }),
    refreshes: tillPaths(venueId),
  });
}

export async function transferPoints(body: TransferInput, name: string): Promise<Movement> {
  const sent = await sendOnce<Movement>({
    topic: TOPICS.transfer,
    path: '/transfers',
    body,
    summary: t('points.pointsTo', { count: body.amount, name }),
    refreshes: walletPaths(body.venueId),
  });
  rememberFriend(body, sent);
  return sent;
}

/** Sends an unconfirmed write again, and finishes it as its first try would have. */
export async function retryWrite<Answer>(kept: KeptWrite): Promise<Answer> {
  const answer = await resend<Answer>(kept);
  if (kept.topic === TOPICS.transfer)
    rememberFriend(kept.body as TransferInput, answer as Movement);
  return answer;
}

/** Sends the cost that the customer saw, so that the server refuses a changed one. */
export function redeemReward(
  venueId: string,
  { id, title, cost }: Reward,
): Promise<RedemptionWithBalance> {
  return sendOnce({
    topic: TOPICS.redeem(venueId),
    path: '/redemptions',
    body: { rewardId: id, cost },
    summary: t('points.rewards.priced', { title, count: cost }),
    refreshes: walletPaths(venueId),
  });
}
