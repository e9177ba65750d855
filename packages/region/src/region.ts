import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { deserialize } from 'node:v8';
import type { Business, LatLon, RegionInfo, Walk } from '@breakfast/contract';
import { Addresses } from './addresses/addresses';
import type { AddressIndex } from './addresses/build-index';
import { createBusinessSearch } from './businesses/business-search';
import { readManifest, REGION_FILES, type RegionPart } from './storage';
import type { WalkingGraph } from './walking/build-graph';
import { Router } from './walking/router';

/** A built region. Each part is read from disk when it is first used. */
export class Region {
  #businesses?: Business[];
  #searchBusinesses?: ReturnType<typeof createBusinessSearch>;
  #addresses?: Addresses;
  #router?: Router;

  constructor(
    readonly info: RegionInfo,
    readonly folder: string,
  ) {}

  /** The absolute path of the PMTiles archive. */
  get tilesFile(): string {
    return this.fileOf('tiles');
  }

  get businesses(): Business[] {
    return (this.#businesses ??= JSON.parse(this.read('businesses').toString()) as Business[]);
  }

  get addresses(): Addresses {
    this.#addresses ??= new Addresses(
      deserialize(this.read('addresses')) as AddressIndex,
      this.info,
    );
    return this.#addresses;
  }

  searchBusinesses(text: string, near: LatLon = this.info): Business[] {
    this.#searchBusinesses ??= createBusinessSearch(this.businesses);
    return this.#searchBusinesses(text, near);
  }

  walk(from: LatLon, to: LatLon): Walk | null {
    this.#router ??= new Router(deserialize(this.read('walking')) as WalkingGraph);
    return this.#router.walk(from, to);
  }

  private fileOf(part: RegionPart): string {
    return resolve(this.folder, REGION_FILES[part]);
  }

  private read(part: RegionPart): Buffer {
    return readFileSync(this.fileOf(part));
  }
}

/**
 * Null when none is built there. Throws a `RegionError` when it has to be built again.
 * Gives `previous` back, with all that it has loaded, unless the region was rebuilt since.
 */
export function openRegion(directory: string, previous?: Region | null): Region | null {
  const manifest = readManifest(directory);
  if (!manifest) return null;
  const folder = resolve(directory, manifest.folder);
  return previous?.folder === folder ? previous : new Region(manifest.info, folder);
}
