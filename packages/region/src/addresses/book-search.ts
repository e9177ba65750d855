import type { LatLon, Place } from '@breakfast/contract';
import { item } from '../arrays';
import { countryAt, countryNames } from '../country';
import { byCost, MAX_RESULTS } from '../ranked-place';
import { pointAt } from '../segments';
import { numberOf, type AddressBook } from './address-book';
import { Candidates } from './candidates';
import { closestDoor } from './door-numbers';
import { doorsInTowns, matchSite, type AddressQuery, type SiteMatch } from './match-site';
import { SiteTable, type Site } from './site-table';
import { Wordbook, type CommonWords } from './site-words';
import { TYPO_COST } from './word-match';
import { isNumber, wordsOf } from './words';

/** A door, or a street or landmark as a whole, that fits a query. */
export interface Finding {
  match: SiteMatch;
  point: LatLon;
  precision: Place['precision'];
  number?: string;
  town?: string;
  isTownTyped: boolean;
}

export const MAX_COST = 3.5;
/** An alternative is at most this much worse than the best. */
export const MAX_COST_GAP = 0.9;

function hasDoorBelow(cost: number, [best]: SiteMatch[]): boolean {
  return best !== undefined && best.doors.length > 0 && best.cost < cost;
}

/** Searches one address book. What a match costs does not depend on which book it is in. */
export class BookSearch {
  private readonly wordbook: Wordbook;
  private readonly candidates: Candidates;
  private readonly countryWords: string[];

  constructor(
    private readonly book: AddressBook,
    commonWords: CommonWords,
  ) {
    const sites = new SiteTable(book.sites);
    // The first and the last lie at opposite edges, which a border may part.
    const edges = sites.size === 0 ? [] : [0, sites.size - 1];
    const countries = new Set(
      edges.flatMap((id) => countryAt(pointAt(book.sites.points, id)) ?? []),
    );
    this.countryWords = [...countries].flatMap(countryNames).flatMap(wordsOf);
    this.wordbook = new Wordbook(commonWords);
    const townWords = book.sites.towns.flatMap((town) => this.wordbook.ofTown(town));
    this.candidates = new Candidates(
      sites,
      book.terms,
      new Set([...this.countryWords, ...townWords]),
    );
  }

  /** Only what costs at most `limit`. */
  find(typed: Omit<AddressQuery, 'countryWords'>, near: LatLon, limit: number): Finding[] {
    return this.bestMatches({ ...typed, countryWords: this.countryWords }, near, limit)
      .slice(0, 2 * MAX_RESULTS)
      .flatMap((match) => this.findingsOf(match));
  }

  /** Looks further only while no door fits: at names a typo away, and then at unlikely ones. */
  private bestMatches(query: AddressQuery, near: LatLon, limit: number): SiteMatch[] {
    const { words } = query;
    if (words.some(isNumber) && this.candidates.knowsAll(words)) {
      const asTyped = this.matchesAmong(
        this.candidates.find(words, near, false).likely,
        query,
        limit,
      );
      if (hasDoorBelow(TYPO_COST, asTyped)) return asTyped;
    }
    const { likely, unlikely } = this.candidates.find(words, near, true);
    const matches = this.matchesAmong(likely, query, limit);
    return hasDoorBelow(2 * TYPO_COST, matches)
      ? matches
      : this.matchesAmong(unlikely, query, limit, matches);
  }

  /** The best and its alternatives, from the sites and from what was found before. */
  private matchesAmong(
    sites: Site[],
    query: AddressQuery,
    most: number,
    found: SiteMatch[] = [],
  ): SiteMatch[] {
    const matches = [...found];
    let limit = Math.min(most, (found[0]?.cost ?? Infinity) + MAX_COST_GAP);
    for (const site of sites) {
      const match = matchSite(query, site, this.wordbook.ofSite(site), this.book, limit);
      if (!match) continue;
      matches.push(match);
      limit = Math.min(limit, match.cost + MAX_COST_GAP);
    }
    return matches.filter(({ cost }) => cost <= limit).sort(byCost);
  }

  private findingsOf(match: SiteMatch): Finding[] {
    const { site, doors, typedTowns } = match;
    const { book } = this;
    if (doors.length > 0) {
      return doors.map((door) => ({
        match,
        point: pointAt(book.doorPoints, door),
        precision: 'address',
        number: numberOf(door, book).label,
        town: site.towns[item(book.doorTowns, door)],
        isTownTyped: typedTowns.includes(item(book.doorTowns, door)),
      }));
    }
    const inTowns = doorsInTowns(site, typedTowns, book);
    const isMainTown = typedTowns.length === 0 || typedTowns.includes(0);
    const door = closestDoor(inTowns, match.number, book) ?? (isMainTown ? undefined : inTowns[0]);
    const towns = isMainTown ? site.towns : typedTowns.map((town) => item(site.towns, town));
    return [
      {
        match,
        point: door === undefined ? site : pointAt(book.doorPoints, door),
        precision: site.precision,
        town: towns.find((town) => town !== site.name),
        isTownTyped: typedTowns.length > 0,
      },
    ];
  }
}
