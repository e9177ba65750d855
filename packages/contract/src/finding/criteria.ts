import { distanceKm, type LatLon } from '../distance';
import { minuteOfLocalTime } from '../local-time';
import type { VenueFilters } from '../schemas/discovery';
import type { VenueSummary } from '../schemas/summary';
import { DIETS, dietsAmong, type Diet } from '../tags';
import {
  dishWishes,
  fitsWish,
  toMenuItem,
  type Dish,
  type DishWish,
  type MenuItem,
} from './dishes';
import { hasWords, nameKey, typedWords, type TypedWord } from './names';
import { ratingTier } from './order';
import type { Timetable } from './timetable';
import { hasAll, tagBits, traitBits } from './traits';

/** A venue in the form that a search reads. */
export interface Candidate extends LatLon {
  readonly id: string;
  readonly traits: number;
  readonly ratingTier: number;
  readonly nameKey: string;
  readonly menu: readonly MenuItem[];
  readonly timetable: Timetable;
}

const DIET_BITS = tagBits(DIETS);
const NO_MENU: readonly MenuItem[] = [];

export function toCandidate(
  summary: VenueSummary,
  dishes: readonly Dish[],
  timetable: Timetable,
): Candidate {
  return {
    id: summary.id,
    lat: summary.lat,
    lon: summary.lon,
    traits: traitBits(summary),
    ratingTier: ratingTier(summary),
    nameKey: nameKey(summary.name, ...(summary.listing?.otherNames ?? [])),
    menu: dishes.length === 0 ? NO_MENU : dishes.map(toMenuItem),
    timetable,
  };
}

export function selectedDiets(filters: Pick<VenueFilters, 'categories' | 'dedicated'>): Diet[] {
  return dietsAmong([...filters.categories, ...filters.dedicated]);
}

/**
 * What a search asks for, and the one definition of a match: `admits` for all that is the same at any
 * hour, then `isOpen` where a time is asked. An index may read the fields to narrow the candidates.
 */
export class Criteria {
  readonly traits: number;
  /** Null when no text was typed. */
  readonly words: readonly TypedWord[] | null;
  /** A venue whose name lacks the words still fits if one of its dishes fits one of these. */
  readonly dishWishes: readonly DishWish[];
  readonly asksTime: boolean;
  private readonly diets: number;
  private readonly askedMinute: number | null;

  constructor(
    readonly filters: VenueFilters,
    readonly now: number,
  ) {
    const { q, openAt, openNow } = filters;
    const diets = selectedDiets(filters);
    const words = q === null ? null : typedWords(q);
    this.traits = traitBits(filters);
    this.diets = tagBits(diets);
    this.words = words;
    this.dishWishes = q === null || words === null ? [] : dishWishes(q, words, diets);
    this.asksTime = openNow || openAt !== null;
    this.askedMinute = openAt === null ? null : minuteOfLocalTime(openAt);
  }

  changed(change: Partial<VenueFilters>): Criteria {
    return new Criteria({ ...this.filters, ...change }, this.now);
  }

  admits(venue: Candidate): boolean {
    return hasAll(venue.traits, this.traits) && this.fitsText(venue) && this.reaches(venue);
  }

  reaches(point: LatLon): boolean {
    return distanceKm(this.filters, point) <= this.filters.radius;
  }

  fitsText(venue: Candidate): boolean {
    return this.dietsBeyondText(venue) !== null;
  }

  /**
   * Null if the text does not fit. Otherwise the venue's diets that none of its fitting dishes has:
   * selecting one would lose the venue, so their facets leave it out. A name that fits leaves none.
   * An index may leave out a name and dishes that cannot fit.
   */
  dietsBeyondText({
    nameKey,
    menu,
    traits,
  }: Pick<Candidate, 'nameKey' | 'menu' | 'traits'>): number | null {
    if (this.words === null || hasWords(nameKey, this.words)) return 0;
    let beyond: number | null = null;
    for (const item of menu) {
      if (!fitsWish(item, this.dishWishes)) continue;
      beyond = (beyond ?? traits & DIET_BITS) & ~item.diets;
      if (beyond === 0) break;
    }
    return beyond;
  }

  /** At the time asked for, or else now. Null, for unknown hours, passes only with `unknownHours`. */
  isOpen(timetable: Timetable): boolean | null {
    const { askedMinute } = this;
    return askedMinute === null ? timetable.isOpenNow(this.now) : timetable.isOpenAt(askedMinute);
  }

  /** The dishes that fit the text. Where none does, those that have every selected diet. */
  dishesAmong<Item extends MenuItem>(menu: readonly Item[]): Item[] {
    const typed = this.words === null ? [] : menu.filter((item) => fitsWish(item, this.dishWishes));
    if (typed.length > 0 || this.diets === 0) return typed;
    return menu.filter(({ diets }) => hasAll(diets, this.diets));
  }
}
