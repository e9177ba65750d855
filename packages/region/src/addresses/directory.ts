// Tells which address books are worth opening for a text, so that a country's search reads only a few.
import { distanceKm, type LatLon } from '@breakfast/contract';
import { append, item } from '../arrays';
import { boxOf, type Bounds } from '../cells';
import { WordIndex } from '../word-index';
import { WordPacker, type PackedWords } from '../word-packer';
import type { BookSummary, ShelvedBook } from './address-book';
import type { CommonWords } from './site-words';
import type { NameCounts } from './sites';
import { isNumber, wordsOf } from './words';

/** Word `w` is in the books from `books[starts[w]]` up to `books[starts[w + 1]]`. */
interface PackedPostings {
  words: PackedWords;
  starts: Uint32Array;
  books: Uint32Array;
}

export interface PackedDirectory {
  books: ShelvedBook[];
  names: PackedPostings;
  /** With the postcodes. */
  towns: PackedPostings;
  commonWords: CommonWords;
}

/** The most promising books, and then those to ask if they have no good answer. */
export type Tiers = [first: ShelvedBook[], second: ShelvedBook[]];

export interface BookChoice {
  /** Those of a town or postcode that the text may name. */
  inTown: Tiers;
  nearby: Tiers;
  anywhere: Tiers;
}

const GENERIC_SHARE = 0.002;
const MAX_BOOKS = 8;
const MAX_WORDS = 16;
const LOOSE_WEIGHT = 0.7;
/** A book with less than this share of the best score is passed over. */
const MIN_SHARE = 0.75;
/** A book this far behind the best is of the second tier. */
const TIER_GAP = 0.15;
export const NEARBY_BOOKS_KM = 20;

function packPostings(wordLists: string[]): PackedPostings {
  const booksByWord = new Map<string, number[]>();
  let count = 0;
  wordLists.forEach((list, book) => {
    for (const word of list.split(' ')) append(booksByWord, word, book);
    count += list.split(' ').length;
  });
  const words = new WordPacker();
  const starts = new Uint32Array(booksByWord.size + 1);
  const books = new Uint32Array(count);
  let id = 0;
  for (const [word, list] of booksByWord) {
    words.add(word, id);
    books.set(list, starts[id]);
    starts[id + 1] = item(starts, id++) + list.length;
  }
  return { words: words.pack(), starts, books };
}

export function packDirectory(summaries: BookSummary[], heaps: NameCounts[]): PackedDirectory {
  const least = Math.max(3, GENERIC_SHARE * heaps.reduce((sum, { names }) => sum + names, 0));
  const counts = new Map<string, number>();
  for (const { words } of heaps) {
    for (const [word, count] of words) counts.set(word, (counts.get(word) ?? 0) + count);
  }
  return {
    books: summaries.map(({ book }) => book),
    names: packPostings(summaries.map(({ nameWords }) => nameWords)),
    towns: packPostings(summaries.map(({ townWords }) => townWords)),
    commonWords: { least, counts: new Map([...counts].filter(([, count]) => count >= least)) },
  };
}

class Postings {
  private readonly index: WordIndex;

  constructor(
    private readonly packed: PackedPostings,
    private readonly bookCount: number,
  ) {
    this.index = new WordIndex(packed.words);
  }

  /** Each book scores for each word that it has, and the more, the fewer books have it. */
  scores(words: string[]): Float32Array {
    const { index } = this;
    const { starts, books } = this.packed;
    const scores = new Float32Array(this.bookCount);
    const weights = new Float32Array(this.bookCount);
    for (const word of new Set(words)) {
      let having = 0;
      const credit = (ids: Uint32Array, weight: number): void => {
        for (const id of ids) {
          for (let at = starts[id] as number; at < (starts[id + 1] as number); at++) {
            const book = books[at] as number;
            if (weights[book] !== 0) continue;
            weights[book] = weight;
            having++;
          }
        }
      };
      weights.fill(0);
      credit(index.exact(word), 1);
      const exactCount = having;
      if (!isNumber(word) && word.length > 2) credit(index.startingWith(word), LOOSE_WEIGHT);
      if (!isNumber(word) && word.length > 3) {
        for (const { exact } of index.corrections(word)) credit(exact, LOOSE_WEIGHT);
      }
      if (having === 0) continue;
      const rarity = Math.log(1 + this.bookCount / (exactCount || having));
      weights.forEach(
        (weight, book) => (scores[book] = (scores[book] as number) + weight * rarity),
      );
    }
    return scores;
  }
}

/** Not the "Roma" of "Via Roma 12", nor the house number. */
function mayNameTown(text: string): string[] {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const [head = []] = text.split(',').map(wordsOf);
  const second = head.findIndex((word) => !isNumber(word)) + 1;
  const isInStreet = (at: number): boolean =>
    at === second && at < head.length && words.some(isNumber);
  return words.filter((word, at) =>
    isNumber(word) ? word.length > 3 : word.length > 2 && !isInStreet(at),
  );
}

export class Directory {
  readonly books: ShelvedBook[];
  readonly commonWords: CommonWords;
  private readonly names: Postings;
  private readonly towns: Postings;
  private readonly boxes: Bounds[];

  constructor({ books, names, towns, commonWords }: PackedDirectory) {
    this.books = books;
    this.commonWords = commonWords;
    this.names = new Postings(names, books.length);
    this.towns = new Postings(towns, books.length);
    this.boxes = books.map(({ cell }) => boxOf(cell));
  }

  choose(text: string, near: LatLon): BookChoice {
    const byName = this.names.scores(
      wordsOf(text)
        .slice(0, MAX_WORDS)
        .filter((word) => !isNumber(word)),
    );
    const byTown = this.towns.scores(mayNameTown(text));
    const kms = this.boxes.map(([west, south, east, north]) =>
      distanceKm(near, {
        lat: Math.min(north, Math.max(south, near.lat)),
        lon: Math.min(east, Math.max(west, near.lon)),
      }),
    );
    const highest = (scores: Float32Array): number =>
      scores.reduce((most, score) => Math.max(most, score), 1e-6);
    const [bestName, bestTown] = [highest(byName), highest(byTown)];
    /** `meritOf` gives nothing for a book that is not in the running. */
    const leaders = (
      meritOf: (name: number, town: number, km: number) => number | false,
    ): Tiers => {
      const running: { id: number; merit: number }[] = [];
      kms.forEach((km, id) => {
        const merit = meritOf(
          (byName[id] as number) / bestName,
          (byTown[id] as number) / bestTown,
          km,
        );
        if (merit !== false) running.push({ id, merit });
      });
      const best = running.sort((a, b) => b.merit - a.merit).slice(0, MAX_BOOKS);
      const books = best.map(({ id }) => item(this.books, id));
      const cut = best.findLastIndex(({ merit }) => merit > item(best, 0).merit - TIER_GAP) + 1;
      return [books.slice(0, cut), books.slice(cut)];
    };
    return {
      inTown: leaders((name, town, km) => town >= MIN_SHARE / 2 && 2 * town + name - km / 1e6),
      nearby: leaders((name, _, km) => km <= NEARBY_BOOKS_KM && name - km / NEARBY_BOOKS_KM),
      anywhere: leaders((name, _, km) => name >= MIN_SHARE && name - km / 1e6),
    };
  }
}
