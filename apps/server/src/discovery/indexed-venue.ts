import {
  nameKey,
  ratingTier,
  traitBits,
  type LatLon,
  type VenueSummary,
} from '@breakfast/contract';
import { jsonMembers } from './json-bytes';
import type { Schedule, Schedules } from './schedules';

export interface IndexedVenue extends LatLon {
  readonly id: string;
  /** Without the bit for being open, which the clock decides. */
  readonly traits: number;
  readonly tier: number;
  readonly nameKey: string;
  readonly letterPairs: number;
  readonly schedule: Schedule;
  /** The summary's members that neither the schedule nor the clock gives. */
  readonly json: string;
  replaced: boolean;
}

/** A bit for each pair of neighbouring letters. A name has all the bits of any part of it. */
export function letterPairs(spelling: string): number {
  const letters = spelling.replaceAll(' ', '');
  let bits = 0;
  for (let at = 1; at < letters.length; at++) {
    bits |= 1 << ((letters.charCodeAt(at - 1) * 7 + letters.charCodeAt(at)) % 30);
  }
  return bits;
}

export function toIndexed(summary: VenueSummary, schedules: Schedules): IndexedVenue {
  const key = nameKey(summary.name);
  const { hours, timeZone, ...lasting } = summary;
  return {
    id: summary.id,
    lat: summary.lat,
    lon: summary.lon,
    traits: traitBits({ ...summary, openNow: null }),
    tier: ratingTier(summary),
    nameKey: key,
    letterPairs: letterPairs(key),
    json: jsonMembers({ ...lasting, openNow: undefined }),
    schedule: schedules.take({ hours, timeZone }),
    replaced: false,
  };
}

export function summaryJson({ json, schedule }: IndexedVenue, minute: number): string {
  return `{${json},${schedule.json},"openNow":${schedule.isOpen(minute)}}`;
}
