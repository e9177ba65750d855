import { readFileSync } from 'node:fs';
import { LENGTHS, type Business, type LatLon } from '@breakfast/contract';
import type { BookEntry } from '../addresses/address-book';
import { collectSightings, type Sighting } from '../addresses/collect';
import { Settlements, type Settlement } from '../addresses/settlements';
import { spillSightings } from '../addresses/sites';
import { createNameKeys, renameAfterStreets } from '../addresses/street-names';
import { packSurroundings, Surroundings } from '../addresses/surroundings';
import { findBusinesses } from '../businesses/find-businesses';
import { boxOf, cellAt, holds, overlap, quartersOf, type Cell } from '../cells';
import { surveyExtent, type PieceExtent } from '../extent';
import type { SharedFile } from '../files';
import { fitText } from '../fit-text';
import { anchorOf, type MapObject } from '../map-object';
import { shelve } from '../shelf';
import { nameStreetsOfHouses, type HouseStreets } from '../sources/house-streets';
import type { ShelvedPiece } from '../storage';
import { cutTiles } from '../tiles/cut-tiles';
import { buildPaths } from '../walking/build-paths';
import { readObject, readReach } from './object-records';
import { mayBeBusiness } from './sorter';
import { Spill } from './spill';

export interface PieceJob {
  scratch: string;
  cell: Cell;
  shelf: SharedFile;
  settlementFile: string;
  houseStreets: HouseStreets;
  heaps: number;
  bookZoom: number;
}

/** Passes a piece's objects on to its quarters, without holding them. */
export function quarterPiece({ scratch, cell }: { scratch: string; cell: Cell }): void {
  const objects = new Spill(scratch, 'objects');
  const quarters = quartersOf(cell).map((quarter) => ({ quarter, box: boxOf(quarter) }));
  objects.take(cell, (record) => {
    const reach = readReach(record);
    for (const { quarter, box } of quarters) if (overlap(box, reach)) objects.add(quarter, record);
  });
  objects.flush();
}

/** Each once, and in an order that does not depend on the threads. */
function takeObjects({ scratch, cell }: PieceJob): MapObject[] {
  const byId = new Map<string, ReturnType<typeof readObject>>();
  new Spill(scratch, 'objects').take(cell, (record) => {
    const object = readObject(record);
    if (object.source < (byId.get(object.osmId)?.source ?? Infinity))
      byId.set(object.osmId, object);
  });
  return [...byId.keys()].sort().map((osmId) => byId.get(osmId) as MapObject);
}

/** Read once by each thread. */
let lastSettlements: { file: string; settlements: Settlements } | undefined;

function settlementsIn(file: string): Settlements {
  if (lastSettlements?.file !== file) {
    const all = JSON.parse(readFileSync(file, 'utf8')) as Settlement[];
    lastSettlements = { file, settlements: new Settlements(all) };
  }
  return lastSettlements.settlements;
}

/** Many cafés on the map have no town, or no address at all: the street that they are on serves. */
async function businessesAmong(
  isOwn: (point: LatLon) => boolean,
  objects: MapObject[],
  around: Surroundings,
): Promise<Business[]> {
  const candidates = objects
    .filter(({ tags }) => mayBeBusiness(tags))
    .map((object) => ({
      ...object,
      tags: {
        ...object.tags,
        'addr:city': object.tags['addr:city'] ?? around.townAt(anchorOf(object.shape)),
      },
    }));
  if (candidates.length === 0) return [];
  return (await findBusinesses(candidates)).filter(isOwn).map((business) => {
    const address =
      business.address || (around.streetAt(business)?.label ?? around.townAt(business));
    return { ...business, address: fitText(address ?? '', LENGTHS.address.max) };
  });
}

/** Shelves what lies where, and sends on the tiles' parts, the streets' sightings and the cafés. */
export async function buildPiece(
  job: PieceJob,
): Promise<{ piece: ShelvedPiece; extent: PieceExtent }> {
  const { scratch, cell, shelf } = job;
  const box = boxOf(cell);
  const isOwn = ({ lat, lon }: LatLon): boolean => holds(box, lon, lat);
  const objects = takeObjects(job);
  nameStreetsOfHouses(objects, job.houseStreets);
  const own = objects.filter(({ shape }) => isOwn(anchorOf(shape)));

  const tiles = new Spill(scratch, 'tiles');
  cutTiles(own, tiles);
  tiles.flush();

  const sightings = collectSightings(objects);
  const keyOf = createNameKeys();
  renameAfterStreets(sightings.doors, sightings.streets, keyOf);
  const packed = packSurroundings(objects, sightings);
  const around = new Surroundings(packed, settlementsIn(job.settlementFile));
  const withTowns = (all: Sighting[]): Sighting[] => {
    const kept = all.filter(isOwn);
    for (const one of kept)
      if (!one.town) [one.town, one.isTownGuessed] = [around.townAt(one), true];
    return kept;
  };
  const heaps = new Spill(scratch, 'sightings');
  const streets = [...sightings.streets.map(({ sighting }) => sighting), ...sightings.doors];
  spillSightings(heaps, job.heaps, 'street', withTowns(streets), keyOf);
  spillSightings(heaps, job.heaps, 'place', withTowns(sightings.landmarks), keyOf);
  heaps.flush();

  const books = new Spill(scratch, 'books');
  for (const business of await businessesAmong(isOwn, objects, around)) {
    books.addJson(cellAt(business, job.bookZoom), { business } satisfies BookEntry);
  }
  books.flush();

  return {
    piece: {
      cell,
      paths: shelve(shelf, buildPaths(objects, box)),
      surroundings: shelve(shelf, packed),
    },
    extent: surveyExtent(objects, own, box),
  };
}
