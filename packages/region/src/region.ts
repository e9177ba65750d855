import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { deserialize } from 'node:v8';
import type { Business, LatLon, RegionInfo, Walk } from '@breakfast/contract';
import { Addresses } from './addresses/addresses';
import { BookSearch } from './addresses/book-search';
import { Directory } from './addresses/directory';
import { Settlements } from './addresses/settlements';
import { Surroundings } from './addresses/surroundings';
import { remembered } from './arrays';
import { createBusinessSearch } from './businesses/business-search';
import { boxOf, metersAcross } from './cells';
import { Pieces } from './pieces';
import { Shelf } from './shelf';
import {
  manifestStamp,
  readManifest,
  REGION_FILES,
  unusable,
  type PieceIndex,
  type RegionPart,
  type ShelvedPiece,
} from './storage';
import { PathPiece } from './walking/path-piece';
import { findWalk } from './walking/router';

const MAX_LOADED_BYTES = 96 * 2 ** 20;
/** How many times its size on disk each part takes in memory, once it has been used. */
const GROWTH = { paths: 4, surroundings: 2, addresses: 2, businesses: 8 };
const ONE_TOWN_METERS = 70_000;

/** A built region. Each part is read from disk when it is used, and throws a `RegionError` if damaged. */
export class Region {
  readonly #shelf: Shelf;
  #layout?: { pieces: Pieces<ShelvedPiece>; settlements: Settlements };
  #directory?: Directory;
  #businesses?: Business[];

  constructor(
    readonly info: RegionInfo,
    readonly folder: string,
    readonly stamp: string,
  ) {
    this.#shelf = new Shelf(this.fileOf('shelf'), MAX_LOADED_BYTES, (cause) =>
      unusable(dirname(folder), cause),
    );
  }

  /** The absolute path of the PMTiles archive. */
  get tilesFile(): string {
    return this.fileOf('tiles');
  }

  /** All of them at once, which is for an import and not for a request. */
  get businesses(): Business[] {
    return (this.#businesses ??= this.directory.books.flatMap((book) =>
      this.#shelf.read(book.businesses),
    ));
  }

  get addresses(): Addresses {
    const { directory, info } = this;
    const { pieces, settlements } = this.layout;
    return new Addresses({
      centre: info,
      isOneTown: metersAcross(info.bounds) <= ONE_TOWN_METERS,
      directory,
      settlements,
      open: ({ addresses }) =>
        this.#shelf.load(
          addresses,
          GROWTH.addresses,
          (book) => new BookSearch(book, directory.commonWords),
        ),
      surroundingsAt: (point) => {
        const slot = pieces.at(point)?.surroundings;
        return (
          slot &&
          this.#shelf.load(
            slot,
            GROWTH.surroundings,
            (packed) => new Surroundings(packed, settlements),
          )
        );
      },
    });
  }

  searchBusinesses(text: string, near: LatLon = this.info): Business[] {
    const books = new Set(Object.values(this.directory.choose(text, near)).flat(2));
    const found = [...books].flatMap(({ businesses }) =>
      this.#shelf.load(businesses, GROWTH.businesses, createBusinessSearch)(text, near),
    );
    return createBusinessSearch(found)(text, near);
  }

  walk(from: LatLon, to: LatLon): Walk | null {
    const { pieces } = this.layout;
    // A long walk keeps its pieces, even if the shelf has let them go.
    const held = new Map<ShelvedPiece, PathPiece>();
    const open = (piece: ShelvedPiece): PathPiece =>
      remembered(held, piece, () =>
        this.#shelf.load(
          piece.paths,
          GROWTH.paths,
          (packed) => new PathPiece(packed, boxOf(piece.cell)),
        ),
      );
    const at = (point: LatLon): PathPiece | undefined => {
      const piece = pieces.at(point);
      return piece && open(piece);
    };
    return findWalk({ at, over: (box) => pieces.over(box).map(open) }, from, to);
  }

  private get directory(): Directory {
    return (this.#directory ??= this.read(
      'directory',
      (bytes) => new Directory(deserialize(bytes)),
    ));
  }

  private get layout(): { pieces: Pieces<ShelvedPiece>; settlements: Settlements } {
    return (this.#layout ??= this.read('pieces', (bytes) => {
      const { pieces, settlements } = deserialize(bytes) as PieceIndex;
      return {
        pieces: new Pieces(new Map(pieces.map((piece) => [piece.cell, piece]))),
        settlements: new Settlements(settlements),
      };
    }));
  }

  private fileOf(part: RegionPart): string {
    return resolve(this.folder, REGION_FILES[part]);
  }

  private read<Part>(part: RegionPart, decode: (bytes: Buffer) => Part): Part {
    try {
      return decode(readFileSync(this.fileOf(part)));
    } catch (error) {
      throw unusable(dirname(this.folder), error);
    }
  }
}

/**
 * Null when none is built there. Throws a `RegionError` when it has to be built again.
 * Gives `previous` back, with all that it has loaded, unless the region was rebuilt since.
 */
export function openRegion(directory: string, previous?: Region | null): Region | null {
  const stamp = manifestStamp(directory);
  if (stamp === undefined) return null;
  if (previous?.stamp === stamp) return previous;
  const { info, folder } = readManifest(directory);
  return new Region(info, resolve(directory, folder), stamp);
}
