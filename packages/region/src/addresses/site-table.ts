// A large city's book has tens of thousands of sites, and a search reads a few dozen, so they stay packed.
import type { LatLon } from '@breakfast/contract';
import { item, remembered } from '../arrays';
import { toUnits } from '../segments';

export interface SiteFacts extends LatLon {
  name: string;
  precision: 'street' | 'place';
  /** A station or a district, which is meant more often than what is named after it. */
  isProminent: boolean;
  /** Each as its words, parted by spaces. */
  spellings: string[];
  /** The main one first. */
  towns: string[];
  /** No address on it names a town. */
  isTownGuessed: boolean;
  postcodes: string[];
}

/** A street or a landmark. Its doors are those from `firstDoor` up to `endDoor`. */
export interface Site extends SiteFacts {
  firstDoor: number;
  endDoor: number;
}

export interface PackedSites {
  /** Site `s` is the JSON list of its `FIELDS`, from `starts[s]` up to `starts[s + 1]`. */
  records: Buffer;
  starts: Uint32Array;
  points: Int32Array;
  doorCounts: Uint32Array;
  /** Each one once. */
  towns: string[];
}

const FIELDS = [
  'name',
  'lat',
  'lon',
  'precision',
  'isProminent',
  'spellings',
  'towns',
  'isTownGuessed',
  'postcodes',
  'firstDoor',
  'endDoor',
] as const;

/** With their words, the unpacked sites then take about as much memory as the packed book. */
const KEPT = { share: 0.08, least: 500 };

export function packSites(sites: Site[]): PackedSites {
  const records = sites.map((site) => Buffer.from(JSON.stringify(FIELDS.map((key) => site[key]))));
  const starts = new Uint32Array(sites.length + 1);
  records.forEach(({ length }, id) => (starts[id + 1] = item(starts, id) + length));
  return {
    records: Buffer.concat(records),
    starts,
    points: new Int32Array(sites.flatMap(({ lon, lat }) => [toUnits(lon), toUnits(lat)])),
    doorCounts: Uint32Array.from(sites, ({ firstDoor, endDoor }) => endDoor - firstDoor),
    towns: [...new Set(sites.flatMap(({ towns }) => towns))],
  };
}

export function unpackSite({ records, starts }: PackedSites, id: number): Site {
  const values = JSON.parse(records.toString('utf8', starts[id], starts[id + 1])) as unknown[];
  const entries = FIELDS.map((key, at) => [key, values[at]]);
  return Object.fromEntries(entries) as Pick<Site, (typeof FIELDS)[number]>;
}

/** Unpacks sites as they are asked for, and lets them all go once there are too many. */
export class SiteTable {
  private readonly kept = new Map<number, Site>();

  constructor(readonly packed: PackedSites) {}

  get size(): number {
    return this.packed.doorCounts.length;
  }

  at(id: number): Site {
    if (this.kept.size > Math.max(KEPT.least, KEPT.share * this.size)) this.kept.clear();
    return remembered(this.kept, id, () => unpackSite(this.packed, id));
  }
}
