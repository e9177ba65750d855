import { isLandmark, isStreet } from '../addresses/collect';
import { settlementOf, type Settlement } from '../addresses/settlements';
import { boxAround, cellsOver, metersAcross, pointBox, widened, type Bounds } from '../cells';
import { anchorOf, linesOf, type MapObject, type OsmTags, type Shape } from '../map-object';
import { MARGIN_METERS, PIECE_ZOOMS } from '../pieces';
import { placementOf } from '../tiles/layers';
import { isCoast, SEA_ZOOM } from '../tiles/sea';
import { blocksWalkers, isWalkable } from '../walking/foot-access';
import { readReach, writeObject } from './object-records';
import { Spill } from './spill';

/** A shape larger than this is a sea or a mistake, and would fill a great many pieces and tiles. */
const MAX_SHAPE_METERS = 600_000;

export function mayBeBusiness(tags: OsmTags): boolean {
  return (
    (tags.amenity ?? tags.shop) !== undefined &&
    Object.keys(tags).some((key) => key.includes('name'))
  );
}

/** Whom an object matters to: the pieces along it, those around its middle, or only its own. */
export function audienceOf(
  tags: OsmTags,
  type: Shape['type'],
): 'along' | 'around' | 'own' | undefined {
  if (type !== 'Point' && (isStreet(tags) || isWalkable(tags) || tags['addr:interpolation'])) {
    return 'along';
  }
  if (tags['addr:housenumber'] ?? tags['addr:city'] ?? mayBeBusiness(tags)) return 'around';
  const matters = isLandmark(tags) || blocksWalkers(tags) || placementOf(tags, type);
  return matters ? 'own' : undefined;
}

/** Sends each object of a source to the pieces that need it. */
export class Sorter {
  private readonly objects: Spill;
  private readonly coasts: Spill;
  private readonly settlements: Settlement[] = [];

  constructor(
    scratch: string,
    private readonly source: number,
  ) {
    this.objects = new Spill(scratch, 'objects');
    this.coasts = new Spill(scratch, 'coasts');
  }

  add(object: MapObject): void {
    const { tags, shape } = object;
    const settlement = settlementOf(object);
    if (settlement) this.settlements.push(settlement);
    const audience = audienceOf(tags, shape.type);
    if (!audience) return;
    const middle = pointBox(anchorOf(shape));
    const box = shape.type === 'Point' ? middle : boxAround(linesOf(shape));
    if (metersAcross(box) > MAX_SHAPE_METERS) return;
    if (isCoast(object)) this.send(this.coasts, SEA_ZOOM, object, box);
    const reach =
      audience === 'own' ? middle : widened(audience === 'along' ? box : middle, MARGIN_METERS);
    this.send(this.objects, PIECE_ZOOMS.min, object, reach);
  }

  /** Gives the cities, towns and villages that it saw. */
  finish(): Settlement[] {
    this.objects.flush();
    this.coasts.flush();
    return this.settlements;
  }

  private send(spill: Spill, zoom: number, object: MapObject, reach: Bounds): void {
    const record = writeObject(object, reach, this.source);
    for (const cell of cellsOver(readReach(record), zoom)) spill.add(cell, record);
  }
}
