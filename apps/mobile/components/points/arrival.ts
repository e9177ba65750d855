import type { Transaction } from '@breakfast/contract';
import { t } from 'i18next';

/** Words for a change that someone else made, or null for the person's own spending. */
export function arrivalText(transaction: Transaction): string | null {
  const { type, amount, venueName: venue, counterpartName, linkId } = transaction;
  const name = counterpartName ?? t('points.aFriend');
  const count = Math.abs(amount);
  switch (type) {
    case 'award':
    case 'award_undo':
    case 'refund':
      return t(`points.arrival.${type}`, { count, venue });
    case 'transfer_in':
      return t('points.arrival.transfer_in', { count, venue, name });
    case 'transfer_out':
      return linkId && t('points.arrival.gift_taken', { count, venue, name });
    default:
      return null;
  }
}
