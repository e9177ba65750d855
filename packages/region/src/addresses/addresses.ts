import { distanceKm, type LatLon, type Place } from '@breakfast/contract';
import { leastBy } from '../arrays';
import { byCost, MAX_RESULTS, type RankedPlace } from '../ranked-place';
import type { ShelvedBook } from './address-book';
import { MAX_COST, MAX_COST_GAP, type BookSearch, type Finding } from './book-search';
import { NEARBY_BOOKS_KM, type BookChoice, type Directory } from './directory';
import { readingsOf, withoutCareOf, withoutUnit } from './readings';
import type { Settlement, Settlements } from './settlements';
import { placeOf, type Surroundings } from './surroundings';
import { TYPO_COST } from './word-match';
import { runsOf, wordsOf } from './words';

export interface RankedAddress extends RankedPlace {
  strays: string[];
  /** What the words of its name cost that were changed or left out. */
  looseness: number;
  isTownGuessed: boolean;
  /** Another town has it too, and nothing tells which is meant. */
  isAmbiguous: boolean;
}

export interface AddressSources {
  /** Stands in for `near` between namesakes. */
  centre: LatLon;
  /** The region is one town with its surroundings, so whoever asks means that town. */
  isOneTown: boolean;
  directory: Directory;
  settlements: Settlements;
  open(book: ShelvedBook): BookSearch;
  surroundingsAt(point: LatLon): Surroundings | undefined;
}

// As in Canada and Britain, or after a country's letter. Their pieces would read as house numbers.
const LETTERED_POSTCODE =
  /\b([a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}|[a-z]{1,2}-\d{4,5}(?= +[a-z]))\b/gi;
const MAX_WORDS = 16;
/** These only choose between namesakes, so they stay below any difference in the words. */
const TIE_COSTS = { otherTown: 0.015, farthest: 0.01 };
/** Puts a nearby street with a typo or without the number before a perfect match far away. */
const FAR_COST = 0.6;
/** From further away, `near` does not tell two towns apart. */
const DECIDING_KM = 50;

function isLocated({ isTownTyped, match }: Finding): boolean {
  return isTownTyped || match.hasPostcode;
}

/** Nothing in another town could come before it. */
function isSettled({ match }: Finding): boolean {
  return match.strays.length === 0 && match.cost < FAR_COST;
}

/** The region's streets, house numbers and landmarks. */
export class Addresses {
  constructor(private readonly sources: AddressSources) {}

  /** Where a person who gives no position is taken to be. */
  get usualPosition(): LatLon | undefined {
    return this.sources.isOneTown ? this.sources.centre : undefined;
  }

  /** What looks like a flat may be the street, as in "Via del Piano 5", so both are tried. */
  search(text: string, near?: LatLon): RankedAddress[] {
    const forms = new Set(withoutCareOf(text).flatMap((form) => [form, withoutUnit(form)]));
    const searches = [...forms].map((form) => {
      const plain = form.replace(LETTERED_POSTCODE, ' ');
      const books = this.sources.directory.choose(plain, near ?? this.sources.centre);
      return this.ranked(this.find(plain, books, near), near);
    });
    return leastBy(searches, ([best]) => best?.cost ?? Infinity) ?? [];
  }

  /** The nearest house number, or else the nearest street. */
  at(point: LatLon): Place | null {
    return this.sources.surroundingsAt(point)?.at(point) ?? null;
  }

  settlementsNamed(text: string): Settlement[] {
    return this.sources.settlements.named(text);
  }

  /** A typed town or postcode decides, then `near`. Only with neither is the whole region asked. */
  private find(text: string, { inTown, nearby, anywhere }: BookChoice, near?: LatLon): Finding[] {
    const words = wordsOf(text).slice(0, MAX_WORDS);
    const query = { words, runs: runsOf(words), readings: readingsOf(words) };
    const asked = new Set<ShelvedBook>();
    const findings: Finding[] = [];
    let limit = MAX_COST;
    const ask = (books: ShelvedBook[]): void => {
      for (const book of books.filter((one) => !asked.has(one))) {
        asked.add(book);
        for (const finding of this.sources
          .open(book)
          .find(query, near ?? this.sources.centre, limit)) {
          findings.push(finding);
          limit = Math.min(limit, finding.match.cost + MAX_COST_GAP);
        }
      }
    };
    const isNear = ({ point }: Finding): boolean =>
      !!near && distanceKm(near, point) <= NEARBY_BOOKS_KM;
    const isInTown = ({ isTownTyped }: Finding): boolean => isTownTyped;
    for (const [[first, second], suits] of [
      [inTown, isInTown],
      [nearby, isNear],
      [anywhere, () => false],
    ] as const) {
      const answers = (): Finding[] =>
        findings.filter((finding) => isSettled(finding) && suits(finding));
      ask(first);
      // Short of a door, a street or landmark in the second tier may fit better, or be worth offering.
      if (!answers().some(({ match }) => match.doors.length > 0 && match.cost < TYPO_COST))
        ask(second);
      if (answers().length > 0) break;
    }
    return findings.filter(({ match }) => match.cost <= limit);
  }

  private ranked(all: Finding[], near?: LatLon): RankedAddress[] {
    const least = (findings: Finding[]): number =>
      Math.min(...findings.map(({ match }) => match.cost));
    const located = all.filter(
      (finding) => isLocated(finding) && finding.match.strays.length === 0,
    );
    const leastLocated = least(located);
    const isDecided = leastLocated <= least(all) + FAR_COST;
    // "Stazione di Bolzano" has the typed town within its own name, and is there as much as the others.
    const fitsBetterThere = ({ match, town }: Finding): boolean =>
      match.cost < leastLocated && located.some((other) => other.town === town);
    const findings = isDecided ? [...all.filter(fitsBetterThere), ...located] : all;
    const kmTo = ({ point }: Finding): number => distanceKm(near ?? this.sources.centre, point);
    const hasNearby =
      near !== undefined &&
      !isDecided &&
      findings.some(
        (finding) => finding.match.strays.length === 0 && kmTo(finding) <= NEARBY_BOOKS_KM,
      );

    const ranked = findings
      .map((finding) => {
        const km = kmTo(finding);
        const tie =
          (finding.isTownTyped ? 0 : TIE_COSTS.otherTown) + (TIE_COSTS.farthest * km) / (km + 5);
        // From half of the reach on, so that no street has a cliff in its middle.
        const far = hasNearby
          ? FAR_COST * Math.max(0, Math.min(1, (2 * km) / NEARBY_BOOKS_KM - 1))
          : 0;
        return { finding, km, cost: finding.match.cost + tie + far };
      })
      .sort(byCost);
    return ranked.slice(0, 2 * MAX_RESULTS).map(({ finding, km, cost }) => {
      const { match, point, precision, number, town } = finding;
      const isRival = (other: (typeof ranked)[number]): boolean =>
        Math.abs(other.cost - cost) < TIE_COSTS.farthest &&
        (other.finding.town !== town || distanceKm(other.finding.point, point) > NEARBY_BOOKS_KM) &&
        other.finding.match.site !== match.site;
      return {
        place: placeOf({ street: match.site.name, number, town }, point, precision),
        cost,
        strays: match.strays,
        looseness: match.looseness,
        isTownGuessed: match.site.isTownGuessed,
        isAmbiguous: (!near || km > DECIDING_KM) && ranked.some(isRival),
      };
    });
  }
}
