import type { LatLon } from '@breakfast/contract';
import { pointAt } from '../segments';
import { WordIndex } from '../word-index';
import type { PackedWords } from '../word-packer';
import type { Site, SiteTable } from './site-table';
import { isNumber, searchTermsOf } from './words';

const MIN_CANDIDATES = 10;
const MAX_CANDIDATES = 40;
/** A site with less than this share of the best score is unlikely. */
const MIN_SHARE = 0.3;
const WEIGHTS = { exact: 1, loose: 0.7, looser: 0.5, local: 0.3 };

interface Leader {
  id: number;
  merit: number;
}

/** Each the best first. */
export interface Shortlist {
  likely: Site[];
  /** They fill a short list up to `MIN_CANDIDATES`. */
  unlikely: Site[];
}

/** Finds the sites that share the most and the rarest words with a query, however they are mistyped. */
export class Candidates {
  private readonly terms: WordIndex;
  /** Streets with many doors are asked for most. */
  private readonly popularity: Float64Array;
  // These three belong to the search under way.
  private readonly scores: Float64Array;
  /** The last of the query's terms that each site has scored for, counted from 1. */
  private readonly lastTerms: Uint8Array;
  private scored: number[] = [];

  /** `localWords` name the book's towns and country, which say little at the end of an address. */
  constructor(
    private readonly sites: SiteTable,
    terms: PackedWords,
    private readonly localWords: Set<string>,
  ) {
    this.terms = new WordIndex(terms);
    this.popularity = new Float64Array(sites.packed.doorCounts).map(
      (doors) => 1 + Math.log1p(doors) / 8,
    );
    this.scores = new Float64Array(sites.size);
    this.lastTerms = new Uint8Array(sites.size);
  }

  /** Whether each word could be one of the map's, or its beginning. */
  knowsAll(words: string[]): boolean {
    return words.every(
      (word) =>
        word.length <= 3 ||
        isNumber(word) ||
        this.localWords.has(word) ||
        this.terms.startingWith(word).length > 0,
    );
  }

  find(words: string[], near: LatLon, forgivesTypos: boolean): Shortlist {
    const unknown = words.filter((word) => !isNumber(word) && this.terms.exact(word).length === 0);
    const ending = words.slice(words.findLastIndex((word) => !this.localWords.has(word)) + 1);
    this.scores.fill(0);
    this.lastTerms.fill(0);
    this.scored = [];
    [...new Set(searchTermsOf(words))].forEach((term, at) => {
      const share = ending.includes(term) ? WEIGHTS.local : 1;
      const { terms } = this;
      this.credit(terms.exact(term), WEIGHTS.exact * share, at + 1);
      if (/\d/.test(term)) return;
      if (term.length > 2 || term === words.at(-1)) {
        this.credit(terms.startingWith(term), WEIGHTS.loose * share, at + 1);
      }
      const mayHaveTypo = words.includes(term) || unknown.some((word) => term.includes(word));
      if (!forgivesTypos || term.length <= 2 || !mayHaveTypo || ending.includes(term)) return;
      for (const { exact, longer } of terms.corrections(term)) {
        this.credit(exact, WEIGHTS.loose * share, at + 1);
        if (term.length > 5) this.credit(longer, WEIGHTS.looser * share, at + 1);
      }
      // A long compound is told by its first part, whatever became of its ending.
      if (term.length > 8) {
        this.credit(terms.startingWith(term.slice(0, -5)), WEIGHTS.looser * share, at + 1);
      }
    });
    return this.best(near);
  }

  /** A site scores once for each term, and the more, the fewer sites share it. */
  private credit(ids: Uint32Array, weight: number, term: number): void {
    const { scores, lastTerms, scored } = this;
    const score = weight * Math.log(1 + scores.length / ids.length);
    for (let at = 0; at < ids.length; at++) {
      const id = ids[at] as number;
      if (lastTerms[id] === term) continue;
      if (lastTerms[id] === 0) scored.push(id);
      lastTerms[id] = term;
      scores[id] = (scores[id] as number) + score;
    }
  }

  /** "Via" alone scores for most of a town, so only the leaders are kept in order. */
  private best(near: LatLon): Shortlist {
    const { sites, scores, popularity } = this;
    const leaders: Leader[] = [];
    let least = -Infinity;
    for (const id of this.scored) {
      const score = (scores[id] as number) * (popularity[id] as number);
      if (score <= least) continue;
      const { lat, lon } = pointAt(sites.packed.points, id);
      // Among equals, the nearest comes first.
      const merit = score - (Math.abs(lat - near.lat) + Math.abs(lon - near.lon)) / 100;
      if (merit <= least) continue;
      let rank = Math.min(leaders.length, MAX_CANDIDATES - 1);
      for (; rank > 0 && (leaders[rank - 1] as Leader).merit < merit; rank--) {
        leaders[rank] = leaders[rank - 1] as Leader;
      }
      leaders[rank] = { id, merit };
      least = leaders[MAX_CANDIDATES - 1]?.merit ?? least;
    }
    const enough = (leaders[0]?.merit ?? 0) * MIN_SHARE;
    const likelyCount = leaders.findLastIndex(({ merit }) => merit >= enough) + 1;
    const ranked = leaders.map(({ id }) => sites.at(id));
    return {
      likely: ranked.slice(0, likelyCount),
      unlikely: ranked.slice(likelyCount, MIN_CANDIDATES),
    };
  }
}
