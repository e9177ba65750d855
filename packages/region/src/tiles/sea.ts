// OpenStreetMap has no sea, only coastlines, drawn with the land on their left.
import type { RegionInfo } from '@breakfast/contract';
import { item, leastBy } from '../arrays';
import { isWithin, type Bounds } from '../extent';
import {
  linesOf,
  ringContains,
  toLatLon,
  type Line,
  type MapObject,
  type Polygon,
  type Position,
} from '../map-object';

/** How far the sea reaches beyond the data: more than a tile of the highest zoom. */
const MARGIN_DEGREES = 0.03;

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

function frameAround(bounds: Bounds, coasts: Line[]): Bounds {
  let [west, south, east, north] = bounds;
  for (const [lon, lat] of coasts.flat()) {
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  const margin = MARGIN_DEGREES;
  return [west - margin, south - margin, east + margin, north + margin];
}

/** The extract cuts a coast near one of its edges. From there the coast runs straight out. */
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
  return leastBy(sides, ({ gap }) => gap) as Crossing;
}

/** Follows each coast, and then the frame clockwise to the next. None if the coasts contradict each other. */
function outlinesOf(coasts: Line[], bounds: Bounds): Line[] {
  const frame = frameAround(bounds, coasts);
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

/** The sea beside the region's coasts, as an area of water. None is better than a flooded town. */
export function seaOf(objects: MapObject[], { bounds, lat, lon }: RegionInfo): MapObject[] {
  const ways = objects
    .filter(({ tags, shape }) => tags.natural === 'coastline' && shape.type === 'MultiLineString')
    .flatMap(({ shape }) => linesOf(shape));
  const nearby = frameAround(bounds, []);
  const coasts = joinCoasts(ways).filter((coast) =>
    coast.some((position) => isWithin(nearby, toLatLon(position))),
  );
  if (coasts.length === 0) return [];
  const islands = coasts.filter(isClosed);
  const seas = outlinesOf(
    coasts.filter((coast) => !isClosed(coast)),
    bounds,
  ).map((outline): Polygon => [
    outline,
    ...islands.filter((island) => ringContains(outline, item(island, 0))),
  ]);
  const floodsCentre = seas.some(
    (sea) => sea.filter((ring) => ringContains(ring, [lon, lat])).length === 1,
  );
  if (seas.length === 0 || floodsCentre) return [];
  return [
    {
      osmId: 'sea',
      tags: { natural: 'water' },
      shape: { type: 'MultiPolygon', coordinates: seas },
    },
  ];
}
