import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { deserialize } from 'node:v8';
import type { Business, LatLon, RegionInfo, Walk } from '@breakfast/contract';
import { Addresses } from './addresses/addresses';
import type { AddressIndex } from './addresses/build-index';
import { createBusinessSearch } from './businesses/business-search';
import { manifestStamp, readManifest, REGION_FILES, unusable, type RegionPart } from './storage';
import type { WalkingGraph } from './walking/build-graph';
import { Router } from './walking/router';

/** A built region. Each part is read from disk when it is first used, and throws a `RegionError` if damaged. */
export class Region {
  #businesses?: Business[];
  #searchBusinesses?: ReturnType<typeof createBusinessSearch>;
  #addresses?: Addresses;
  #router?: Router;

  constructor(
    readonly info: RegionInfo,
    readonly folder: string,
    readonly stamp: string,
  ) {}

  /** The absolute path of the PMTiles archive. */
  get tilesFile(): string {
    return this.fileOf('tiles');
  }

  get businesses(): Business[] {
    return (this.#businesses ??= this.read<Business[]>('businesses', (bytes) =>
      JSON.parse(bytes.toString()),
    ));
  }

  get addresses(): Addresses {
    this.#addresses ??= new Addresses(this.read<AddressIndex>('addresses', deserialize), this.info);
    return this.#addresses;
  }

  searchBusinesses(text: string, near: LatLon = this.info): Business[] {
    this.#searchBusinesses ??= createBusinessSearch(this.businesses);
    return this.#searchBusinesses(text, near);
  }

  walk(from: LatLon, to: LatLon): Walk | null {
    this.#router ??= new Router(this.read<WalkingGraph>('walking', deserialize));
    return this.#router.walk(from, to);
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
