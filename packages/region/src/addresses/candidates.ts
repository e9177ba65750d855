import type { LatLon } from '@breakfast/contract';
import { item } from '../arrays';
import { byCost } from '../ranked-place';
import type { WordIndex } from '../word-index';
import type { Site } from './build-index';
import { isNumber, searchTermsOf } from './words';

const MIN_CANDIDATES = 10;
const MAX_CANDIDATES = 40;
/** A site with less than this share of the best score is not worth aligning. */
const MIN_SHARE = 0.3;
const WEIGHTS = { exact: 1, loose: 0.7, looser: 0.5, local: 0.3 };

export interface Vocabulary {
  sites: Site[];
  terms: WordIndex;
  /** The names of the region's towns and country, which say little at the end of an address. */
  localWords: Set<string>;
}

/** The sites that share the most and the rarest words with the query, however they are mistyped. */
export function findCandidates(
  words: string[],
  near: LatLon,
  { sites, terms, localWords }: Vocabulary,
): Site[] {
  const unknownWords = words.filter((word) => !isNumber(word) && terms.exact(word).length === 0);
  const mayHaveTypo = (term: string): boolean =>
    term.length > 2 && (words.includes(term) || unknownWords.some((word) => term.includes(word)));

  const ending = words.slice(words.findLastIndex((word) => !localWords.has(word)) + 1);

  const scores = new Map<number, number>();
  for (const term of new Set(searchTermsOf(words))) {
    const credited = new Set<number>();
    const credit = (ids: Uint32Array, weight: number): void => {
      const score =
        weight *
        (ending.includes(term) ? WEIGHTS.local : 1) *
        Math.log(1 + sites.length / ids.length);
      for (const id of ids) {
        if (!credited.has(id)) scores.set(id, (scores.get(id) ?? 0) + score);
        credited.add(id);
      }
    };
    credit(terms.exact(term), WEIGHTS.exact);
    if (/\d/.test(term)) continue;
    if (term.length > 2 || term === words.at(-1)) credit(terms.startingWith(term), WEIGHTS.loose);
    if (!mayHaveTypo(term)) continue;
    for (const corrected of terms.corrections(term)) {
      credit(terms.exact(corrected), WEIGHTS.loose);
      if (term.length > 5) credit(terms.startingWith(corrected), WEIGHTS.looser);
    }
    // A long compound is told by its first part, whatever became of its ending.
    if (term.length > 8) credit(terms.startingWith(term.slice(0, -5)), WEIGHTS.looser);
  }

  // Streets with many doors are asked for most. Among equals, the nearest comes first.
  const ranked = [...scores]
    .map(([id, score]) => {
      const site = item(sites, id);
      const offset = Math.abs(site.lat - near.lat) + Math.abs(site.lon - near.lon);
      const doors = site.endDoor - site.firstDoor;
      return { site, cost: offset / 100 - score * (1 + Math.log1p(doors) / 8) };
    })
    .sort(byCost)
    .slice(0, MAX_CANDIDATES);
  return ranked
    .filter(({ cost }, rank) => rank < MIN_CANDIDATES || cost <= item(ranked, 0).cost * MIN_SHARE)
    .map(({ site }) => site);
}
