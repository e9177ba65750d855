import { remembered } from '../arrays';
import type { AddressIndex, Site } from './build-index';
import { isNumber, runsOf, spellingsOf, wordsOf } from './words';

export interface Name {
  words: string[];
  runs: string[][];
  /** Words such as "via", "de" or "street", which tell no street from another. */
  isGeneric: boolean[];
}

/** What a query is compared with. */
export interface SiteWords {
  names: Name[];
  nameWords: string[];
  townWords: string[];
  /** Those of its names, towns and postcodes. */
  known: string[];
}

const GENERIC_SHARE = 0.002;

/** Works out each site's words when it is first a candidate, and keeps them. */
export class Wordbook {
  private readonly bySite = new Map<Site, SiteWords>();
  private readonly byTown = new Map<string, string[]>();

  constructor(private readonly index: AddressIndex) {}

  ofTown(town: string): string[] {
    return remembered(this.byTown, town, () => spellingsOf(town).join(' ').split(' '));
  }

  ofSite(site: Site): SiteWords {
    return remembered(this.bySite, site, () => {
      const townWords = site.towns.flatMap((town) => this.ofTown(town));
      const names = site.spellings.map((spelling) => this.nameOf(spelling, townWords));
      const nameWords = [...new Set(names.flatMap(({ words }) => words))];
      const known = [...new Set([...townWords, ...site.postcodes.flatMap(wordsOf), ...nameWords])];
      return { names, nameWords, townWords, known };
    });
  }

  /** Its town's name tells nothing either: it follows every address there. */
  private nameOf(spelling: string, townWords: string[]): Name {
    const { wordCounts, sites } = this.index;
    const words = spelling.split(' ');
    const common = Math.max(3, sites.length * GENERIC_SHARE);
    const counts = words.map((word) =>
      Math.max(wordCounts.get(word) ?? 1, townWords.includes(word) ? common : 1),
    );
    const rarest = Math.min(...counts.filter((_, index) => !isNumber(words[index])));
    const isGeneric = counts.map(
      (count, index) => !isNumber(words[index]) && count > rarest && count >= common,
    );
    return { words, runs: runsOf(words), isGeneric };
  }
}
