import { item } from '../arrays';
import {
  ringContains,
  roundDegrees,
  type Line,
  type MapObject,
  type OsmTags,
  type Polygon,
  type Position,
  type Shape,
} from '../map-object';
import { RegionError } from '../region-error';
import { NodeStore } from './node-store';
import { cutOff, readBlocks, type OsmElement, type OsmMember } from './pbf-blocks';
import { joinRings } from './rings';

type Way = Extract<OsmElement, { type: 'way' }>;
type Relation = Extract<OsmElement, { type: 'relation' }>;

const MAX_UNUSED_NODES = 0.02;

/** A closed street, stream or shore is still a line, unless it says otherwise. */
function isArea(tags: OsmTags): boolean {
  if (tags.area) return tags.area !== 'no';
  const isStream = tags.waterway !== undefined && tags.waterway !== 'riverbank';
  return !tags.highway && !isStream && tags.natural !== 'coastline';
}

/** A way is broken where the extract lacks its nodes, never bridged. */
function runsOf(refs: number[], nodes: NodeStore): Line[] {
  const runs: Line[] = [[]];
  for (const id of refs) {
    const position = nodes.find(id);
    if (position) item(runs, runs.length - 1).push(position);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** An area keeps the corners that the extract has. */
function ringOf(refs: number[], nodes: NodeStore): Line | undefined {
  const corners = refs.slice(1).flatMap((id): Line => {
    const position = nodes.find(id);
    return position ? [position] : [];
  });
  return corners.length > 2 ? [item(corners, corners.length - 1), ...corners] : undefined;
}

function wayShape({ refs, tags = {} }: Way, nodes: NodeStore): Shape | undefined {
  const ring = refs[0] === refs.at(-1) && isArea(tags) ? ringOf(refs, nodes) : undefined;
  if (ring) return { type: 'MultiPolygon', coordinates: [[ring]] };
  const runs = runsOf(refs, nodes);
  return runs.length > 0 ? { type: 'MultiLineString', coordinates: runs } : undefined;
}

function multipolygonShape(
  members: OsmMember[],
  ways: Map<number, Way>,
  nodes: NodeStore,
): Shape | undefined {
  const rings = (inner: boolean): Line[] => {
    const parts = members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
      .map(({ ref }) => ways.get(ref)?.refs ?? []);
    return joinRings(parts)
      .map((refs) => ringOf(refs, nodes))
      .filter((ring) => ring !== undefined);
  };
  const polygons = rings(false).map((outer): Polygon => [outer]);
  for (const hole of rings(true)) {
    polygons.find((polygon) => ringContains(item(polygon, 0), item(hole, 0)))?.push(hole);
  }
  return polygons.length > 0 ? { type: 'MultiPolygon', coordinates: polygons } : undefined;
}

/** Some countries tie a house to its street with a relation, in place of a tag. */
function nameStreetsOfHouses(objects: MapObject[], relations: Relation[]): void {
  const streets = new Map<string, string>();
  for (const { tags, members } of relations) {
    if (tags?.type !== 'associatedStreet' || !tags.name) continue;
    for (const { type, ref } of members) streets.set(`${type}/${ref}`, tags.name);
  }
  for (const object of objects) {
    const street = object.tags['addr:housenumber'] && streets.get(object.osmId);
    if (street) object.tags = { 'addr:street': street, ...object.tags };
  }
}

export async function readExtract(file: string): Promise<MapObject[]> {
  const objects: MapObject[] = [];
  const nodes = new NodeStore();
  const ways = new Map<number, Way>();
  const relations: Relation[] = [];
  const keep = ({ type, id, tags }: OsmElement, shape: Shape | undefined): void => {
    if (tags && shape) objects.push({ osmId: `${type}/${id}`, tags, shape });
  };

  const blockSizes: number[] = [];
  for await (const block of readBlocks(file)) {
    blockSizes.push(block.length);
    for (const element of block) {
      if (element.type === 'way') ways.set(element.id, element);
      else if (element.type === 'relation') relations.push(element);
      else {
        const position: Position = [roundDegrees(element.lon), roundDegrees(element.lat)];
        nodes.add(element.id, position, element.tags !== undefined);
        if (element.tags) keep(element, { type: 'Point', coordinates: position });
      }
    }
  }

  for (const way of ways.values()) keep(way, wayShape(way, nodes));
  for (const relation of relations) {
    if (relation.tags?.type !== 'multipolygon') continue;
    keep(relation, multipolygonShape(relation.members, ways, nodes));
  }

  nameStreetsOfHouses(objects, relations);

  // The format has no end mark. A file that stops between two blocks ends on a full one, has not
  // reached its relations, and holds the nodes of ways that never came.
  const endsOnFullBlock = blockSizes.every((size) => size <= (blockSizes.at(-1) ?? 0));
  const stopsEarly = relations.length === 0 && (ways.size === 0 || endsOnFullBlock);
  if (stopsEarly && nodes.unused > nodes.size * MAX_UNUSED_NODES) throw cutOff(file);
  if (objects.length === 0) throw new RegionError(`${file} holds no map data, or is cut off.`);
  return objects;
}
