// OpenStreetMap has no sea, only coastlines, drawn with the land on their left.
import type { LatLon } from '@breakfast/contract';
import { item, leastBy } from '../arrays';
import { readObject } from '../build/object-records';
import { Spill } from '../build/spill';
import { boxOf, isWithin, overlap, union, widened, type Bounds, type Cell } from '../cells';
import {
  linesOf,
  ringContains,
  toLatLon,
  type Line,
  type MapObject,
  type Polygon,
  type Position,
} from '../map-object';
import { cutTiles } from './cut-tiles';

/** The sea is filled cell by cell, so that a coast that ends at a border misleads only its own. */
export const SEA_ZOOM = 10;
/** Coasts further from any street are not drawn. */
const NEARBY_METERS = 3000;
/** A village's node may lie just off its shore. */
const MAX_FLOODED_SHARE = 0.25;

export function isCoast({ tags, shape }: MapObject): boolean {
  return tags.natural === 'coastline' && shape.type === 'MultiLineString';
}

/** Where a coast meets the frame. `along` counts its sides clockwise from the north-west corner. */
interface Crossing {
  along: number;
  position: Position;
}

function isClosed(line: Line): boolean {
  return line[0]?.join() === line.at(-1)?.join();
}

function joinCoasts(ways: Line[]): Line[] {
  const byStart = new Map(ways.map((way) => [item(way, 0).join(), way]));
  const ends = new Set(ways.map((way) => way.at(-1)?.join()));
  // Open coasts are followed from their first way. The ways that are then left form rings.
  const firsts = [...byStart.keys()].filter((start) => !ends.has(start));
  return [...firsts, ...byStart.keys()].flatMap((start) => {
    const parts: Line[] = [];
    for (let at = start, way = byStart.get(at); way; way = byStart.get(at)) {
      byStart.delete(at);
      parts.push(parts.length === 0 ? way : way.slice(1));
      at = item(way, way.length - 1).join();
    }
    return parts.length > 0 ? [parts.flat()] : [];
  });
}

/** The parts of a line within the frame, each ending exactly on it where the line leaves. */
function clipped(line: Line, frame: Bounds): Line[] {
  return frame.reduce<Line[]>(
    (lines, limit, side) => {
      const axis = side % 2;
      const isInside = (position: Position): boolean =>
        side < 2 ? item(position, axis) >= limit : item(position, axis) <= limit;
      return lines.flatMap((whole) => {
        const parts: Line[] = [[]];
        whole.forEach((to, at) => {
          const from = whole[at - 1] ?? to;
          if (isInside(from) !== isInside(to)) {
            const share = (limit - item(from, axis)) / (item(to, axis) - item(from, axis));
            const cut = from.map((start, on) =>
              on === axis ? limit : start + share * (item(to, on) - start),
            );
            if (isInside(to)) parts.push([]);
            parts.at(-1)?.push(cut as Position);
          }
          if (isInside(to)) parts.at(-1)?.push(to);
        });
        return parts.filter((part) => part.length > 1);
      });
    },
    [line],
  );
}

/** A coast ends on the frame, or where the extract cut it near one of its edges. From there it runs straight out. */
function crossingOf([lon, lat]: Position, bounds: Bounds, frame: Bounds): Crossing {
  const [west, south, east, north] = frame;
  const eastward = (lon - west) / (east - west);
  const southward = (north - lat) / (north - south);
  const sides: (Crossing & { gap: number })[] = [
    { gap: bounds[3] - lat, along: eastward, position: [lon, north] },
    { gap: bounds[2] - lon, along: 1 + southward, position: [east, lat] },
    { gap: lat - bounds[1], along: 3 - eastward, position: [lon, south] },
    { gap: lon - bounds[0], along: 4 - southward, position: [west, lat] },
  ];
  const onFrame = sides.find(({ position }) => position[0] === lon && position[1] === lat);
  return onFrame ?? (leastBy(sides, ({ gap }) => gap) as Crossing);
}

/** Follows each coast, and then the frame clockwise to the next. None if the coasts contradict each other. */
function outlinesOf(coasts: Line[], bounds: Bounds, frame: Bounds): Line[] {
  const [west, south, east, north] = frame;
  const corners: Line = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  if (coasts.length === 0) return [[...corners, [west, north]]];
  const shores = coasts.map((line) => ({
    line,
    entry: crossingOf(item(line, 0), bounds, frame),
    exit: crossingOf(item(line, line.length - 1), bounds, frame),
  }));
  const unused = new Set(shores);
  const outlines: Line[] = [];
  for (const first of unused) {
    const parts: Line[] = [];
    let shore = first;
    do {
      if (!unused.delete(shore)) return [];
      const { entry, line, exit } = shore;
      const ahead = ({ along }: Crossing): number => (along - exit.along + 4) % 4;
      shore = leastBy(shores, (next) => ahead(next.entry)) ?? first;
      parts.push([entry.position], line, [exit.position]);
      for (let side = Math.ceil(exit.along); side < exit.along + ahead(shore.entry); side++) {
        parts.push([item(corners, side % 4)]);
      }
    } while (shore !== first);
    outlines.push([...parts.flat(), first.entry.position]);
  }
  return outlines;
}

interface SeaCell {
  cell: Cell;
  /** Around the streets in and near the cell. */
  bounds: Bounds;
  /** Points that are known to be on land. */
  dry: LatLon[];
}

/** The sea beside the coasts in one cell. None is better than a flooded town. */
export function seaOf(ways: Line[], { cell, bounds, dry }: SeaCell): Polygon[] {
  const frame = boxOf(cell);
  const nearby = widened(bounds, NEARBY_METERS);
  const coasts = joinCoasts(joinCoasts(ways).flatMap((coast) => clipped(coast, frame))).filter(
    (coast) => !isClosed(coast) || coast.some((position) => isWithin(nearby, toLatLon(position))),
  );
  if (coasts.length === 0) return [];
  const islands = coasts.filter(isClosed);
  const shores = coasts.filter((coast) => !isClosed(coast));
  const seas = outlinesOf(shores, bounds, frame).map((outline): Polygon => [
    outline,
    ...islands.filter((island) => ringContains(outline, item(island, 0))),
  ]);
  const flooded = dry.filter(({ lat, lon }) =>
    seas.some((sea) => sea.filter((ring) => ringContains(ring, [lon, lat])).length === 1),
  );
  return flooded.length > dry.length * MAX_FLOODED_SHARE ? [] : seas;
}

/** Nothing for a cell far from any street. */
export function seaCellOf(cell: Cell, areas: Bounds[], dry: LatLon[]): SeaCell | undefined {
  const frame = boxOf(cell);
  const around = widened(frame, NEARBY_METERS);
  const near = areas.filter((area) => overlap(area, around));
  if (near.length === 0) return undefined;
  return { cell, bounds: near.reduce(union), dry: dry.filter((point) => isWithin(frame, point)) };
}

export function drawSea({ scratch, ...place }: SeaCell & { scratch: string }): void {
  const coasts = new Map<string, Line[]>();
  new Spill(scratch, 'coasts').take(place.cell, (record) => {
    const { osmId, shape } = readObject(record);
    coasts.set(osmId, linesOf(shape));
  });
  const coordinates = seaOf([...coasts.values()].flat(), place);
  if (coordinates.length === 0) return;
  const tiles = new Spill(scratch, 'tiles');
  cutTiles(
    [{ osmId: 'sea', tags: { natural: 'water' }, shape: { type: 'MultiPolygon', coordinates } }],
    tiles,
  );
  tiles.flush();
}
