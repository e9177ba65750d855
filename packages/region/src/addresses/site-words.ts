import { leastBy, remembered } from '../arrays';
import type { Site } from './site-table';
import { isNumber, partsOf, runsOf, spellingsOf, wordsOf } from './words';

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
  /** For each of its towns, the words that tell it from others: "giacomo", but not "san". */
  townKeys: string[][];
  postcodeWords: string[];
  /** Those of its names, towns and postcodes. */
  known: string[];
}

/** The words that many of the region's street names share. */
export interface CommonWords {
  /** In how many names each occurs. */
  counts: Map<string, number>;
  /** The count from which a word is common. */
  least: number;
}

function keysOf(town: string): string[] {
  const spellings = partsOf(town).flatMap(spellingsOf);
  return spellings.flatMap(
    (spelling) => leastBy(spelling.split(' '), (word) => -word.length) ?? [],
  );
}

/** Works out each site's words when it is first a candidate, and keeps them as long as the site. */
export class Wordbook {
  private readonly bySite = new WeakMap<Site, SiteWords>();
  private readonly keysByTown = new Map<string, string[]>();
  private readonly byTown = new Map<string, string[]>();

  constructor(private readonly commonWords: CommonWords) {}

  ofTown(town: string): string[] {
    return remembered(this.byTown, town, () => spellingsOf(town).join(' ').split(' '));
  }

  ofSite(site: Site): SiteWords {
    return remembered(this.bySite, site, () => {
      const townWords = site.towns.flatMap((town) => this.ofTown(town));
      // "University of Bozen/Bolzano" is not also called "Bolzano".
      const isJustTown = ({ words }: Name): boolean =>
        site.precision === 'place' &&
        !site.isProminent &&
        words.every((word) => townWords.includes(word));
      const names = site.spellings
        .map((spelling) => this.nameOf(spelling, townWords))
        .filter((name) => !isJustTown(name));
      const nameWords = [...new Set(names.flatMap(({ words }) => words))];
      const postcodeWords = site.postcodes.flatMap(wordsOf);
      const known = [...new Set([...townWords, ...postcodeWords, ...nameWords])];
      const townKeys = site.towns.map((town) =>
        remembered(this.keysByTown, town, () => keysOf(town)),
      );
      return { names, nameWords, townWords, townKeys, postcodeWords, known };
    });
  }

  /** Its town's name tells nothing either: it follows every address there. */
  private nameOf(spelling: string, townWords: string[]): Name {
    const { counts: wordCounts, least: common } = this.commonWords;
    const words = spelling.split(' ');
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
