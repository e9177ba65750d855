import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RADIANS_PER_DEGREE } from '@breakfast/contract';
import { afterAll } from 'vitest';
import { buildRegion, openRegion } from '../../src';
import type { BuildOptions } from '../../src/build/build-region';
import { METERS_PER_DEGREE } from '../../src/cells';
import type { OsmTags } from '../../src/map-object';
import type { OsmMember } from '../../src/sources/pbf-block';
import { osmBlocks, type OsmElement } from './osm-file';

/** Metres east and north of the town's origin. */
export type Spot = [east: number, north: number];

const scratch = mkdtempSync(join(tmpdir(), 'breakfast-region-'));
afterAll(() => rmSync(scratch, { recursive: true }));

export function temporaryFolder() {
  return mkdtempSync(join(scratch, 'folder-'));
}

/** A made-up map, drawn in metres. It lies in Forlì unless told otherwise. */
export class Town {
  readonly elements: OsmElement[] = [];
  private readonly corners = new Map<string, number>();

  constructor(private readonly origin = { lat: 44.2226, lon: 12.0408 }) {}

  at([east, north]: Spot) {
    const { lat, lon } = this.origin;
    return {
      lat: lat + north / METERS_PER_DEGREE,
      lon: lon + east / METERS_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  }

  node(spot: Spot, tags?: OsmTags) {
    const id = this.elements.length + 1;
    this.elements.push({ type: 'node', id, ...this.at(spot), tags });
    this.corners.set(spot.join(), id);
    return id;
  }

  /** Ways share the nodes at spots that they share. A null stands for a node that was cut off. */
  way(spots: (Spot | null)[], tags?: OsmTags) {
    const refs = spots.map((spot) =>
      spot ? (this.corners.get(spot.join()) ?? this.node(spot)) : 1e9,
    );
    const id = this.elements.length + 1;
    this.elements.push({ type: 'way', id, refs, tags });
    return id;
  }

  square([east, north]: Spot, side: number, tags?: OsmTags) {
    const [right, top] = [east + side, north + side];
    return this.way(
      [
        [east, north],
        [right, north],
        [right, top],
        [east, top],
        [east, north],
      ],
      tags,
    );
  }

  relation(members: OsmMember[], tags: OsmTags) {
    const id = this.elements.length + 1;
    this.elements.push({ type: 'relation', id, members, tags });
    return id;
  }

  /** Runs 400 m east, with its doors 100 m apart beside it. */
  street(name: string, [east, north]: Spot, numbers: string[] = [], doorTags: OsmTags = {}) {
    this.way(
      [
        [east, north],
        [east + 400, north],
      ],
      { highway: 'residential', name },
    );
    numbers.forEach((number, index) => {
      const tags = { 'addr:street': name, 'addr:housenumber': number, ...doorTags };
      this.node([east + 100 * index, north + 10], tags);
    });
  }

  save(bytes: Buffer = Buffer.concat(osmBlocks(this.elements))) {
    const file = join(temporaryFolder(), 'town.osm.pbf');
    writeFileSync(file, bytes);
    return file;
  }

  async build(directory = temporaryFolder()) {
    return regionOf(this.save(), undefined, directory);
  }
}

export async function regionOf(
  source: BuildOptions['source'],
  cutting?: BuildOptions['cutting'],
  directory = temporaryFolder(),
) {
  await buildRegion({ source, directory, cutting });
  return openRegion(directory)!;
}
