import * as z from 'zod';
import { invalid } from './refusal';

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: { key: 'malformed' } });
  }
}

/** For a list that runs down a serial number: the one below which the page starts. */
export function idBefore(cursor: string | undefined): number {
  return cursor === undefined ? Number.MAX_SAFE_INTEGER : readCursor(cursor, z.int());
}

/** Takes up to `limit + 1` rows: the extra one only tells that there is a next page. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  positionOf: (last: Row) => unknown,
): { rows: Row[]; next: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    next: last === undefined ? null : writeCursor(positionOf(last)),
  };
}
