import {
  DAY_MINUTES,
  dayOfDate,
  localMinute,
  MINUTE_MS,
  type PartnerOffer,
} from '@breakfast/contract';
import type { Handle } from '../db/handle';

/** The last millisecond of that date in the zone. */
function endOfDay(date: string, timeZone: string): number {
  const midnight = (dayOfDate(date) + 1) * DAY_MINUTES;
  const corrected = (minute: number): number =>
    minute + midnight - localMinute(timeZone, minute * MINUTE_MS);
  // The second step is for a change of the clocks between the guess and the answer.
  return corrected(corrected(midnight)) * MINUTE_MS - 1;
}

/** The offers that have not expired, the first to do so on top. A last day ends at the venue's midnight. */
export async function listOffers(db: Handle, timeZone: string): Promise<PartnerOffer[]> {
  const rows = await db.selectFrom('partner_offers').selectAll().orderBy('id').execute();
  return rows
    .map(({ id, supplier_name, title, code, expires_at, last_day }) => ({
      id,
      supplierName: supplier_name,
      title,
      code,
      expiresAt: last_day === null ? (expires_at ?? 0) : endOfDay(last_day, timeZone),
    }))
    .filter(({ expiresAt }) => expiresAt > Date.now())
    .sort((a, b) => a.expiresAt - b.expiresAt);
}
