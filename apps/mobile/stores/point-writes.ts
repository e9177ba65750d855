import type {
  AwardInput,
  AwardResult,
  Confirmation,
  Customer,
  Movement,
  Redemption,
  RedemptionWithBalance,
  RedemptionWithHolder,
  Reward,
  TransferInput,
} from '@breakfast/contract';
import { t } from 'i18next';
import { request } from '@/lib/api/client';
import { openLinksRead, pointLinkRead } from '@/lib/api/point-links';
import { activityRead, customerRead, friendsRead } from '@/lib/api/points';
import { redemptionRead } from '@/lib/api/rewards';
import { tillAwardsRead } from '@/lib/api/tills';
import type { KeptWrite } from './kept-writes';
import { resend, sendOnce } from './unconfirmed';
import { checkUndone } from './undone-awards';

/** An award is in doubt for one customer only, so the merchant can serve the next. */
export const TOPICS = {
  award: (customerCode: string) => `till/award/${customerCode}`,
  confirm: (code: string) => `till/confirm/${code}`,
  till: 'till',
  transfer: 'wallet/transfer',
  redeem: (venueId: string) => `wallet/redeem/${venueId}`,
  accept: (code: string) => `wallet/accept/${code}`,
  wallet: 'wallet',
};

/** The reads that a merchant's write changes. */
export function tillPaths(venueId: string): string[] {
  return ['/customers', '/redemptions', tillAwardsRead.path, activityRead(venueId).path];
}

/** The reads that a customer's write changes. */
export function walletPaths(venueId: string): string[] {
  return ['/wallet', '/redemptions', `/venues/${venueId}`, openLinksRead.path];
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
): Promise<Confirmation> {
  return sendOnce({
    topic: TOPICS.confirm(code),
    path: `/redemptions/${code}/confirm`,
    summary: t('points.scan.rewardFor', { title, name }),
    refreshes: tillPaths(venueId),
  });
}

export function transferPoints(body: TransferInput, name: string): Promise<Movement> {
  return sendOnce({
    topic: TOPICS.transfer,
    path: '/transfers',
    body,
    summary: t('points.pointsTo', { count: body.amount, name }),
    refreshes: [...walletPaths(body.venueId), friendsRead.path],
  });
}

/** Sends the cost and the title that the customer saw, so that the server refuses changed ones. */
export function redeemReward(
  venueId: string,
  { id, title, cost }: Reward,
): Promise<RedemptionWithBalance> {
  return sendOnce({
    topic: TOPICS.redeem(venueId),
    path: '/redemptions',
    body: { rewardId: id, cost, title },
    summary: t('points.rewards.priced', { title, count: cost }),
    refreshes: walletPaths(venueId),
  });
}

export function acceptLink(
  code: string,
  link: { venueId: string; venueName: string; amount: number },
): Promise<Movement> {
  return sendOnce({
    topic: TOPICS.accept(code),
    path: `${pointLinkRead(code).path}/accept`,
    summary: t('points.pointsAt', { count: link.amount, venue: link.venueName }),
    refreshes: [...walletPaths(link.venueId), pointLinkRead(code).path],
  });
}

/** A write's answer as things stand now, and whether the write has been reversed since. */
export interface Retried<Answer> {
  answer: Answer;
  since?: 'undone' | 'refunded';
}

async function awardNow(answer: AwardResult, body: AwardInput): Promise<Retried<AwardResult>> {
  const [isUndone, { points = answer.balance }] = await Promise.all([
    checkUndone(answer.transaction.venueId, answer.transaction.id),
    request<Customer>('GET', customerRead(body.customerCode).path),
  ]);
  return { answer: { ...answer, balance: points }, since: isUndone ? 'undone' : undefined };
}

async function redemptionNow(
  answer: RedemptionWithBalance,
): Promise<Retried<RedemptionWithBalance>> {
  const { path } = redemptionRead(answer.redemption.code);
  const { redemption } = await request<RedemptionWithHolder>('GET', path);
  const since = redemption.status === 'expired' ? 'refunded' : undefined;
  return { answer: { ...answer, redemption }, since };
}

/** Sends an unconfirmed write again. The server repeats its first answer, which may be old by now. */
export async function retryWrite<Answer>(kept: KeptWrite): Promise<Retried<Answer>> {
  const answer = await resend<unknown>(kept);
  let now: Promise<Retried<unknown>> | undefined;
  if (kept.path === '/awards') now = awardNow(answer as AwardResult, kept.body as AwardInput);
  if (kept.path === '/redemptions') now = redemptionNow(answer as RedemptionWithBalance);
  // The write is settled, whatever becomes of the look at what followed it.
  return ((await now?.catch(() => undefined)) ?? { answer }) as Retried<Answer>;
}
