import { LIMITS, type Placing, type Sort } from '@breakfast/contract';
import { SORTS } from '@breakfast/contract/schemas';
import { z } from 'zod';
import { invalid } from '../http/refusal';

const cursorSchema = z.tuple([
  z.enum(SORTS),
  z.int(),
  z.number().min(0).max(LIMITS.radiusKm.max),
  z.string(),
]);

/** Names a place in the order rather than a count, so venues that come or go shift no page. */
export function writeCursor(sort: Sort, { tier, km, id }: Placing): string {
  return Buffer.from(JSON.stringify([sort, tier, km, id])).toString('base64url');
}

function decode(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

export function readCursor(sort: Sort, cursor: string): Placing {
  const parts = cursorSchema.safeParse(decode(cursor)).data;
  if (parts?.[0] !== sort) throw invalid({ cursor: { key: 'malformed' } });
  const [, tier, km, id] = parts;
  return { tier, km, id };
}
