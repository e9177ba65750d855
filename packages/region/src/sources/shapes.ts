import { item } from '../arrays';
import {
  ringContains,
  type Line,
  type OsmTags,
  type Polygon,
  type Position,
  type Shape,
} from '../map-object';
import { joinRings } from './rings';

/** A way's nodes, with no position for those that the extract cut off. */
export interface PlacedWay {
  refs: number[];
  positions: (Position | undefined)[];
}

/** A closed street, stream, track or shore is still a line, unless it says otherwise. */
function isArea(tags: OsmTags): boolean {
  if (tags.area) return tags.area !== 'no';
  const isStream = tags.waterway !== undefined && tags.waterway !== 'riverbank';
  const isTrack = /^(rail|narrow_gauge|light_rail|tram)$/.test(tags.railway ?? '');
  return !tags.highway && !isStream && !isTrack && tags.natural !== 'coastline';
}

export function shapeTypeOf(refs: number[], tags: OsmTags): Shape['type'] {
  return refs[0] === refs.at(-1) && isArea(tags) ? 'MultiPolygon' : 'MultiLineString';
}

/** A way is broken where the extract lacks its nodes, never bridged. */
function runsOf(positions: PlacedWay['positions']): Line[] {
  const runs: Line[] = [[]];
  for (const position of positions) {
    if (position) (runs[runs.length - 1] as Line).push(position);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** An area keeps the corners that the extract has. */
function ringOf(positions: PlacedWay['positions']): Line | undefined {
  const ring = positions.filter((position) => position !== undefined);
  if (!positions[0] && ring.length > 0) ring.unshift(item(ring, ring.length - 1));
  return ring.length > 3 ? ring : undefined;
}

export function wayShape({ refs, positions }: PlacedWay, tags: OsmTags): Shape | undefined {
  const ring = shapeTypeOf(refs, tags) === 'MultiPolygon' ? ringOf(positions) : undefined;
  if (ring) return { type: 'MultiPolygon', coordinates: [[ring]] };
  const runs = runsOf(positions);
  return runs.length > 0 ? { type: 'MultiLineString', coordinates: runs } : undefined;
}

function ringsOf(ways: PlacedWay[]): Line[] {
  const placed = new Map<number, Position | undefined>();
  for (const { refs, positions } of ways) refs.forEach((id, at) => placed.set(id, positions[at]));
  return joinRings(ways.map(({ refs }) => refs))
    .map((refs) => ringOf(refs.map((id) => placed.get(id))))
    .filter((ring) => ring !== undefined);
}

export function multipolygonShape(outers: PlacedWay[], inners: PlacedWay[]): Shape | undefined {
  const polygons = ringsOf(outers).map((outer): Polygon => [outer]);
  for (const hole of ringsOf(inners)) {
    polygons.find((polygon) => ringContains(item(polygon, 0), item(hole, 0)))?.push(hole);
  }
  return polygons.length > 0 ? { type: 'MultiPolygon', coordinates: polygons } : undefined;
}
