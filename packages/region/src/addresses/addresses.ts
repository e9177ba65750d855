import { distanceKm, type LatLon, type Place } from '@breakfast/contract';
import { addressLabel } from '../address-label';
import { item, leastBy, lowerBound } from '../arrays';
import { countryAt, countryNames } from '../country';
import { roundDegrees } from '../map-object';
import { byCost, MAX_RESULTS, type RankedPlace } from '../ranked-place';
import { Segments } from '../segments';
import { numberOf, type AddressIndex, type Site } from './build-index';
import { Candidates } from './candidates';
import { closestDoor } from './door-numbers';
import { matchSite, type AddressQuery, type SiteMatch } from './match-site';
import { readingsOf, withoutCareOf, withoutUnit } from './readings';
import { Wordbook } from './site-words';
import { TYPO_COST } from './word-match';
import { isNumber, runsOf, wordsOf } from './words';

export interface RankedAddress extends RankedPlace {
  strays: string[];
  /** What the words of its name cost that were changed or left out. */
  looseness: number;
}

// As in Canada and Britain, or after a country's letter. Their pieces would read as house numbers.
const LETTERED_POSTCODE =
  /\b([a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|[a-z]{1,2}-\d{4,5}(?= +[a-z]))\b/gi;
const MAX_WORDS = 16;
const MAX_COST = 3.5;
/** An alternative is at most this much worse than the best. */
const MAX_COST_GAP = 0.9;
/** These only choose between namesakes, so they stay below any difference in the words. */
const TIE_COSTS = { otherTown: 0.015, farthest: 0.01 };
const DOOR_REACH_METERS = 40;
const STREET_REACH_METERS = 250;

function hasDoorBelow(cost: number, [best]: SiteMatch[]): boolean {
  return best !== undefined && best.doors.length > 0 && best.cost < cost;
}

/** The region's streets, house numbers and landmarks. */
export class Addresses {
  private readonly wordbook: Wordbook;
  private readonly candidates: Candidates;
  private readonly doorPoints: Segments;
  private readonly streetLines: Segments;
  private readonly countryWords: string[];

  constructor(
    private readonly index: AddressIndex,
    readonly centre: LatLon,
  ) {
    this.doorPoints = new Segments(index.doorPoints);
    this.streetLines = new Segments(index.streetLines);
    const country = countryAt(centre);
    this.countryWords = country ? countryNames(country).flatMap(wordsOf) : [];
    const towns = new Set(index.sites.flatMap((site) => site.towns));
    this.wordbook = new Wordbook(index);
    const townWords = [...towns].flatMap((town) => this.wordbook.ofTown(town));
    this.candidates = new Candidates(index, new Set([...this.countryWords, ...townWords]));
  }

  /** What looks like a flat may be the street, as in "Via del Piano 5", so both are tried. */
  search(text: string, near = this.centre): RankedAddress[] {
    const forms = withoutCareOf(text).flatMap((form) => [form, withoutUnit(form)]);
    const searches = [...new Set(forms)].map((form) => this.find(form, near));
    return leastBy(searches, ([best]) => best?.cost ?? Infinity) ?? [];
  }

  private find(text: string, near: LatLon): RankedAddress[] {
    const words = wordsOf(text.replace(LETTERED_POSTCODE, ' ')).slice(0, MAX_WORDS);
    const { countryWords } = this;
    const query = { words, runs: runsOf(words), readings: readingsOf(words), countryWords };
    return this.bestMatches(query, near)
      .slice(0, 2 * MAX_RESULTS)
      .flatMap((match) => this.resultsOf(match, words, near))
      .sort(byCost);
  }

  /** Looks further only while no door fits: at names a typo away, and then at unlikely ones. */
  private bestMatches(query: AddressQuery, near: LatLon): SiteMatch[] {
    const { words } = query;
    if (words.some(isNumber) && this.candidates.knowsAll(words)) {
      const asTyped = this.matchesAmong(this.candidates.find(words, near, false).likely, query);
      if (hasDoorBelow(TYPO_COST, asTyped)) return asTyped;
    }
    const { likely, unlikely } = this.candidates.find(words, near, true);
    const matches = this.matchesAmong(likely, query);
    return hasDoorBelow(2 * TYPO_COST, matches)
      ? matches
      : this.matchesAmong(unlikely, query, matches);
  }

  /** The best and its alternatives, from the sites and from what was found before. */
  private matchesAmong(sites: Site[], query: AddressQuery, found: SiteMatch[] = []): SiteMatch[] {
    const matches = [...found];
    let limit = Math.min(MAX_COST, (found[0]?.cost ?? Infinity) + MAX_COST_GAP);
    for (const site of sites) {
      const match = matchSite(query, site, this.wordbook.ofSite(site), this.index, limit);
      if (!match) continue;
      matches.push(match);
      limit = Math.min(limit, match.cost + MAX_COST_GAP);
    }
    return matches.filter(({ cost }) => cost <= limit).sort(byCost);
  }

  /** The nearest house number, or else the nearest street. */
  at(point: LatLon): Place | null {
    const door = this.doorPoints.around(point, DOOR_REACH_METERS)[0]?.id;
    if (door === undefined) return this.streetAt(point);
    const { sites } = this.index;
    const site = lowerBound(sites.length, (id) => item(sites, id).endDoor <= door);
    return this.doorPlace(item(sites, site), door);
  }

  streetAt(point: LatLon): Place | null {
    const [line] = this.streetLines.around(point, STREET_REACH_METERS);
    if (!line) return null;
    return this.sitePlace(item(this.index.sites, item(this.index.lineSites, line.id)), line.point);
  }

  private resultsOf(match: SiteMatch, words: string[], near: LatLon): RankedAddress[] {
    const { site, doors, strays } = match;
    const ranked = (place: Place, town: string): RankedAddress => {
      const km = distanceKm(near, place);
      const isTypedTown = this.wordbook.ofTown(town).some((word) => words.includes(word));
      const tie = (isTypedTown ? 0 : TIE_COSTS.otherTown) + (TIE_COSTS.farthest * km) / (km + 5);
      return { place, cost: match.cost + tie, strays, looseness: match.looseness };
    };
    if (doors.length > 0) {
      return doors.map((door) => ranked(this.doorPlace(site, door), this.townOf(site, door)));
    }
    const closest = closestDoor(site, match.number, this.index);
    const point = closest === undefined ? site : this.doorPoint(closest);
    return [ranked(this.sitePlace(site, point), item(site.towns, 0))];
  }

  private doorPoint(door: number): LatLon {
    return this.doorPoints.end(2 * door);
  }

  private townOf(site: Site, door: number): string {
    return item(site.towns, item(this.index.doorTowns, door));
  }

  private doorPlace(site: Site, door: number): Place {
    const point = this.doorPoint(door);
    const country = countryAt(point);
    const number = numberOf(door, this.index).label;
    const label = addressLabel(
      { street: site.name, number, town: this.townOf(site, door) },
      country,
    );
    return { ...point, label, precision: 'address', country };
  }

  private sitePlace({ name, towns, precision }: Site, { lat, lon }: LatLon): Place {
    const country = countryAt({ lat, lon });
    const label = addressLabel(
      { street: name, town: towns.find((town) => town !== name) },
      country,
    );
    return { lat: roundDegrees(lat), lon: roundDegrees(lon), label, precision, country };
  }
}
