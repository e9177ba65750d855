import { setImmediate } from 'node:timers/promises';
import type { ActivityExport, ActivityRow } from '@breakfast/contract';
import { stringify } from 'csv-stringify/sync';
import type { VenueStanding } from '../access/venue-access';
import type { Handle } from '../db/handle';
import { lateRefundsAt, NOT_A_TRANSFER, toActivityRows } from '../points/activity';
import { selectHistory, type NamedRow } from '../points/history';
import { instantsOf } from './calendar';

const ROWS_PER_READ = 250;

// What a spreadsheet set to Italian expects. The mark at the start tells Excel that it is UTF-8.
const DIALECT = { delimiter: ';', record_delimiter: 'windows', quoted_string: true } as const;

const HEADINGS = {
  en: ['Date', 'Time', 'Kind', 'Points', 'Customer', 'Note', 'Till', 'Status'],
  it: ['Data', 'Ora', 'Tipo', 'Punti', 'Cliente', 'Nota', 'Cassa', 'Stato'],
};

type Term = ActivityRow['type'] | NonNullable<ActivityRow['status']>;

const TERMS: Partial<Record<Term, Record<ActivityExport['language'], string>>> = {
  award: { en: 'Award', it: 'Punti assegnati' },
  award_undo: { en: 'Award undone', it: 'Assegnazione annullata' },
  redeem: { en: 'Reward', it: 'Premio' },
  refund: { en: 'Refund', it: 'Rimborso' },
  forfeit: { en: 'Account deleted', it: 'Account eliminato' },
  waiting: { en: 'Waiting', it: 'In attesa' },
  handed_over: { en: 'Handed over', it: 'Consegnato' },
  refunded: { en: 'Refunded', it: 'Rimborsato' },
  undone: { en: 'Undone', it: 'Annullata' },
};

/** An apostrophe stops a spreadsheet from reading someone's words as a formula, a number or a date. */
function asText(text: string | null): string | null {
  return text !== null && /^\s*[-=+@\d\uff0b\uff0d\uff1d\uff20]/.test(text) ? `'${text}` : text;
}

/** Oldest first. No read goes through more than `ROWS_PER_READ` rows, however few are in the period. */
async function* rowsBetween(
  db: Handle,
  venueId: string,
  [start, end]: [number, number],
): AsyncGenerator<NamedRow[]> {
  const isInPeriod = ({ created_at }: NamedRow): boolean => created_at >= start && created_at < end;
  const atVenue = selectHistory(db).where('venue_id', '=', venueId).where(NOT_A_TRANSFER);
  // Read first: one that is written meanwhile is then found twice, and not missed.
  let unwritten = (await lateRefundsAt(db, venueId)).filter(isInPeriod).reverse();
  for (let after: number | undefined = 0; after !== undefined; await setImmediate()) {
    const rest: typeof atVenue = atVenue.where('id', '>', after).orderBy('id');
    const edge = rest
      .clearSelect()
      .select('id')
      .limit(1)
      .offset(ROWS_PER_READ - 1);
    after = (await edge.executeTakeFirst())?.id;
    const rows = await rest
      .where('id', '<=', after ?? Number.MAX_SAFE_INTEGER)
      .where('created_at', '>=', start)
      .where('created_at', '<', end)
      .execute();
    const written = new Set(rows.map((row) => row.type === 'refund' && row.source_id));
    unwritten = unwritten.filter((row) => !written.has(row.source_id));
    if (rows.length > 0) yield rows;
  }
  yield unwritten;
}

export async function* activityCsv(
  db: Handle,
  venue: VenueStanding,
  { language, ...period }: ActivityExport,
): AsyncGenerator<string> {
  // Swedish writes a time as 2027-01-10 08:05, which every spreadsheet reads the same way.
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: venue.time_zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  yield stringify([HEADINGS[language]], { ...DIALECT, bom: true });
  for await (const rows of rowsBetween(db, venue.id, instantsOf(venue.time_zone, period))) {
    const records = (await toActivityRows(db, rows)).map((row) => [
      ...clock.format(row.createdAt).split(' '),
      TERMS[row.type]?.[language],
      row.amount,
      ...[row.customerName, row.note, row.tillName].map(asText),
      row.status && TERMS[row.status]?.[language],
    ]);
    yield stringify(records, DIALECT);
  }
}
