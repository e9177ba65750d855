import type { Transaction } from '@breakfast/contract';
import { t } from 'i18next';
import { createSavedStore } from './saved-store';

const STANDARD_AMOUNTS = [5, 10, 20, 50];
const STANDARD_AMOUNT = 10;
const REASONS = ['breakfast', 'coffee', 'pastries'] as const;

interface AwardChoice {
  points: number;
  reason: string;
}

interface LastAward extends AwardChoice {
  /** What to go back to when that award is undone. */
  ifUndone?: AwardChoice & { transactionId: string };
}

/** The presets that were chosen last, which the next customer's sheet starts from. */
const useLastAward = createSavedStore<LastAward>({
  name: 'last-award',
  version: 1,
  initial: { points: STANDARD_AMOUNT, reason: '' },
});

/** The venue's own amounts, or else the standard ones. */
export function presetAmounts(own: number[] | undefined): number[] {
  return own?.length ? own : STANDARD_AMOUNTS;
}

export function presetReasons(): string[] {
  return REASONS.map((name) => t(`points.scan.reasons.${name}`));
}

/** Always a preset, even if the presets or the language have changed since the last award. */
export function useNextAward(amounts: number[]): AwardChoice {
  const { points, reason } = useLastAward();
  const [first = STANDARD_AMOUNT] = [points, STANDARD_AMOUNT, ...amounts].filter((amount) =>
    amounts.includes(amount),
  );
  return { points: first, reason: presetReasons().includes(reason) ? reason : '' };
}

/** A typed amount or reason was meant for one customer, so only presets are kept. */
export function rememberAward({ id, amount, note }: Transaction, amounts: number[]): void {
  useLastAward.setState(({ points, reason }) => ({
    points: amounts.includes(amount) ? amount : points,
    reason: presetReasons().find((preset) => preset === note) ?? '',
    ifUndone: { transactionId: id, points, reason },
  }));
}

export function forgetAward(transactionId: string): void {
  const { ifUndone } = useLastAward.getState();
  if (ifUndone?.transactionId !== transactionId) return;
  useLastAward.setState({ points: ifUndone.points, reason: ifUndone.reason, ifUndone: undefined });
}
