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
  readonly schedule: Schedule;
  /** The summary's members that neither the schedule nor the clock gives. */
  readonly json: string;
  replaced: boolean;
}

export function toIndexed(summary: VenueSummary, schedules: Schedules): IndexedVenue {
  const { hours, timeZone, ...lasting } = summary;
  return {
    id: summary.id,
    lat: summary.lat,
    lon: summary.lon,
    traits: traitBits({ ...summary, openNow: null }),
    tier: ratingTier(summary),
    nameKey: nameKey(summary.name),
    json: jsonMembers({ ...lasting, openNow: undefined }),
    schedule: schedules.take({ hours, timeZone }),
    replaced: false,
  };
}

/** Adds the pieces of a venue's summary. Joining them once, at the end, copies each only once. */
export function addSummary(
  pieces: string[],
  { json, schedule }: IndexedVenue,
  minute: number,
): void {
  pieces.push('{', json, ',', schedule.json, ',"openNow":', String(schedule.isOpen(minute)), '}');
}
