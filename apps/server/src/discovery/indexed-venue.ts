import {
  searchedMembers,
  toCandidate,
  type Candidate,
  type Criteria,
  type Dish,
  type VenueSummary,
} from '@breakfast/contract';
import { jsonOf, storedMembers } from './json-bytes';
import type { Schedule } from './schedules';

export interface IndexedVenue extends Candidate {
  readonly timetable: Schedule;
  /** The summary's members that neither the schedule nor the search gives. */
  readonly json: string;
}

const GIVEN_ELSEWHERE = {
  hours: undefined,
  specialDays: undefined,
  timeZone: undefined,
  openNow: undefined,
  dishes: undefined,
  dishCount: undefined,
};

export function toIndexed(
  summary: VenueSummary,
  dishes: Dish[],
  timetable: Schedule,
): IndexedVenue {
  const { id, lat, lon, traits, ratingTier, nameKey, menu } = toCandidate(
    summary,
    dishes,
    timetable,
  );
  const json = storedMembers({ ...summary, ...GIVEN_ELSEWHERE });
  // One literal gives every venue the same compact shape, which a spread does not.
  return { id, lat, lon, traits, ratingTier, nameKey, menu, timetable, json };
}

/** The members of a venue's summary, as `jsonMembers` gives them. */
export function summaryMembers(venue: IndexedVenue, criteria: Criteria): string {
  const { openNow, dishes, dishCount } = searchedMembers(venue, criteria);
  const named = dishCount === 0 ? '[],"dishCount":0' : `${jsonOf(dishes)},"dishCount":${dishCount}`;
  return `${venue.json},${venue.timetable.json},"openNow":${openNow},"dishes":${named}`;
}
