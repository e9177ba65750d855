// A book holds the streets and landmarks whose middle lies in one cell, each whole, and that cell's cafés.
import type { Business } from '@breakfast/contract';
import { remembered } from '../arrays';
import { Spill } from '../build/spill';
import type { Cell } from '../cells';
import type { SharedFile } from '../files';
import { toUnits } from '../segments';
import { shelve, type Slot } from '../shelf';
import { WordPacker, type PackedWords } from '../word-packer';
import { packSites, type PackedSites, type Site, type SiteFacts } from './site-table';
import { searchTermsOf, spellingsOf, wordsOf } from './words';

/** Cells of 7 km at 45°. */
export const BOOK_ZOOM = 12;

export interface WholeSite extends SiteFacts {
  doors: [label: string, key: string, lon: number, lat: number, town: number][];
}

export interface HouseNumber {
  /** As written. */
  label: string;
  /** Its words, parted by spaces. */
  key: string;
}

export interface AddressBook {
  sites: PackedSites;
  terms: PackedWords;
  /** Each one once. */
  numbers: HouseNumber[];
  /** Positions in `numbers`. */
  doorNumbers: Uint32Array;
  /** Positions in the site's `towns`. */
  doorTowns: Uint16Array;
  doorPoints: Int32Array;
}

export interface BookEntry {
  site?: WholeSite;
  business?: Business;
}

export interface ShelvedBook {
  cell: Cell;
  addresses: Slot<AddressBook>;
  businesses: Slot<Business[]>;
}

/** What the directory is made from. The words are parted by spaces. */
export interface BookSummary {
  book: ShelvedBook;
  nameWords: string;
  townWords: string;
}

export function numberOf(door: number, book: AddressBook): HouseNumber {
  return book.numbers[book.doorNumbers[door] as number] as HouseNumber;
}

function bookOf(wholeSites: WholeSite[]): AddressBook {
  const terms = new WordPacker();
  const numberIds = new Map<string, number>();
  const numbers: HouseNumber[] = [];
  const doorNumbers: number[] = [];
  const doorTowns: number[] = [];
  const doorPoints: number[] = [];
  const sites = wholeSites.map(({ doors, ...facts }, id): Site => {
    for (const term of new Set(
      facts.spellings.flatMap((words) => searchTermsOf(words.split(' '))),
    )) {
      terms.add(term, id);
    }
    const firstDoor = doorNumbers.length;
    for (const [label, key, lon, lat, town] of doors) {
      doorNumbers.push(remembered(numberIds, label, () => numbers.push({ label, key }) - 1));
      doorTowns.push(town);
      doorPoints.push(toUnits(lon), toUnits(lat));
    }
    return Object.assign(facts, { firstDoor, endDoor: doorNumbers.length });
  });
  return {
    sites: packSites(sites),
    terms: terms.pack(),
    numbers,
    doorNumbers: new Uint32Array(doorNumbers),
    doorTowns: new Uint16Array(doorTowns),
    doorPoints: new Int32Array(doorPoints),
  };
}

function distinctWords(texts: string[]): string {
  return [...new Set(texts.join(' ').split(' '))].join(' ');
}

export function bindBooks(job: {
  scratch: string;
  cells: Cell[];
  shelf: SharedFile;
}): BookSummary[] {
  const spill = new Spill(job.scratch, 'books');
  return job.cells.map((cell) => {
    const entries = spill.takeJson<BookEntry>(cell);
    const sites = entries.flatMap(({ site }) => site ?? []);
    const businesses = entries.flatMap(({ business }) => business ?? []);
    // The threads sent them in any order.
    sites.sort(
      (a, b) =>
        a.lat - b.lat || a.lon - b.lon || (a.name + a.precision < b.name + b.precision ? -1 : 1),
    );
    businesses.sort((a, b) => (a.osmId < b.osmId ? -1 : 1));
    const towns = new Set(sites.flatMap((site) => [...site.towns, ...site.postcodes]));
    return {
      book: {
        cell,
        addresses: shelve(job.shelf, bookOf(sites)),
        businesses: shelve(job.shelf, businesses),
      },
      nameWords: distinctWords([
        ...sites.flatMap(({ spellings }) => spellings),
        ...businesses.flatMap(({ name, otherNames }) => [name, ...otherNames].flatMap(wordsOf)),
      ]),
      townWords: distinctWords([...towns].flatMap(spellingsOf)),
    };
  });
}
