import {
  Criteria,
  findClosest,
  findLoosenings,
  LIMITS,
  ORDERS,
  type Pins,
  type Placing,
  type VenueFilters,
  type VenueSearch,
} from '@breakfast/contract';
import { SORTS } from '@breakfast/contract/schemas';
import * as z from 'zod';
import { pageOf, readCursor } from '../http/paging';
import { summaryMembers } from './indexed-venue';
import { jsonBytes, jsonMembers } from './json-bytes';
import type { VenueIndex } from './venue-index';

/** A cursor names a place in its own order rather than a count, so venues that come or go shift no page. */
const CURSORS = new Map(
  SORTS.map((sort) => [
    sort,
    z
      .tuple([z.literal(sort), z.int(), z.number().min(0).max(LIMITS.radiusKm.max), z.string()])
      .transform(([, tier, km, id]): Placing => ({ tier, km, id })),
  ]),
);

function jsonList(objectMembers: string[]): string {
  let list = '';
  for (const members of objectMembers) list += list === '' ? `{${members}}` : `,{${members}}`;
  return `[${list}]`;
}

/** A `VenuePage`, as the bytes of its JSON. */
export function findPage({ select }: VenueIndex, search: VenueSearch, now: number): Buffer {
  const { sort, limit, cursor } = search;
  const criteria = new Criteria(search, now);
  const after = cursor ? readCursor(cursor, CURSORS.get(sort) ?? z.never()) : null;
  const { counts, placed } = select(criteria, { order: ORDERS[sort], size: limit + 1, after });
  const { rows, next } = pageOf(placed, limit, ({ tier, km, id }) => [sort, tier, km, id]);

  const isEmpty = counts.total === 0;
  const loosen = isEmpty ? findLoosenings(select, criteria) : [];
  const closest = (isEmpty ? findClosest(select, criteria) : []).map(
    ({ venue, ...shortfall }) => `${summaryMembers(venue, criteria)},${jsonMembers(shortfall)}`,
  );
  const venues = rows.map(({ venue }) => summaryMembers(venue, criteria));
  const rest = jsonMembers({ ...counts, next, loosen });
  return jsonBytes(`{${rest},"closest":${jsonList(closest)},"venues":${jsonList(venues)}}`);
}

export function findPins(index: VenueIndex, filters: VenueFilters, now: number): Pins {
  const venues = index.selectAll(new Criteria(filters, now));
  return { pins: venues.map(({ id, lat, lon }) => [id, lat, lon]) };
}
