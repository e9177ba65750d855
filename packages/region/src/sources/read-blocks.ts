// The three passes over an extract. Each call takes some blocks, on any thread.
import type { Settlement } from '../addresses/settlements';
import { audienceOf, Sorter } from '../build/sorter';
import type { SharedFile } from '../files';
import type { Position } from '../map-object';
import { UNITS_PER_DEGREE } from '../segments';
import { streetOfHouses, type StreetOfHouses } from './house-streets';
import { memberIndex, readMembers, storeMembers, type MemberWays } from './member-ways';
import { NodeReader, storeNodes, type NodeRun, type StoredNodes } from './node-store';
import type { Block, Relation, Way } from './pbf-block';
import { readBlock, type BlockPlace } from './pbf-file';
import { multipolygonShape, shapeTypeOf, wayShape, type PlacedWay } from './shapes';

export interface Batch {
  scratch: string;
  extract: string;
  /** The extract's number. */
  source: number;
  places: BlockPlace[];
}

export interface BlockSurvey {
  place: BlockPlace;
  counts: Block['counts'];
  untaggedNodes: number;
  stored?: StoredNodes;
  memberIds: Float64Array;
  streets: StreetOfHouses[];
}

export interface Sorted {
  settlements: Settlement[];
}

function positionOf(lon: number | undefined, lat: number | undefined): Position | undefined {
  if (lon === undefined || lat === undefined) return undefined;
  const position: Position = [lon / UNITS_PER_DEGREE, lat / UNITS_PER_DEGREE];
  // Osmium writes the largest integer for a node that it lacked.
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90 ? position : undefined;
}

function isUsedArea({ tags }: Relation): boolean {
  return tags?.type === 'multipolygon' && audienceOf(tags, 'MultiPolygon') !== undefined;
}

/** Stores the nodes, and notes what the relations will need. */
export function readNodes(
  job: Batch & { nodeFile: SharedFile },
): Sorted & { surveys: BlockSurvey[] } {
  const sorter = new Sorter(job.scratch, job.source);
  const surveys = job.places.map((place): BlockSurvey => {
    const { nodes, relations, counts } = readBlock(job.extract, place, ['node', 'relation']);
    for (const [at, tags] of nodes.tags) {
      const coordinates = positionOf(nodes.lons[at], nodes.lats[at]);
      if (!coordinates) continue;
      sorter.add({ osmId: `node/${nodes.ids[at]}`, tags, shape: { type: 'Point', coordinates } });
    }
    const members = relations.filter(isUsedArea).flatMap((relation) => relation.members);
    return {
      place,
      counts,
      untaggedNodes: nodes.ids.length - nodes.tags.size,
      stored: nodes.ids.length > 0 ? storeNodes(job.nodeFile, nodes) : undefined,
      memberIds: new Float64Array(
        members.filter(({ type }) => type === 'way').map(({ ref }) => ref),
      ),
      streets: relations.flatMap((relation) => streetOfHouses(relation) ?? []),
    };
  });
  return { surveys, settlements: sorter.finish() };
}

interface WayJob extends Batch {
  nodeFile: SharedFile;
  runs: NodeRun[];
  members: MemberWays;
  /** Given when the extract may have lost its end. Every way is then placed, used or not. */
  used?: Uint8Array;
}

export function readWays(job: WayJob): Sorted & { firstUses: number } {
  const sorter = new Sorter(job.scratch, job.source);
  const nodes = new NodeReader(job.nodeFile.path, job.runs, job.used);
  const placed = ({ refs, lons, lats }: Way): PlacedWay => ({
    refs,
    positions: refs.map((id, at) => {
      const position = nodes.find(id);
      return lons.length > 0 ? positionOf(lons[at], lats[at]) : position;
    }),
  });
  try {
    for (const place of job.places) {
      const members = new Map<number, PlacedWay>();
      for (const way of readBlock(job.extract, place, ['way']).ways) {
        const { id, tags, refs } = way;
        const member = memberIndex(job.members, id);
        const isUsed = tags && audienceOf(tags, shapeTypeOf(refs, tags));
        if (!isUsed && member === undefined && !job.used) continue;
        const placedWay = placed(way);
        if (member !== undefined) members.set(member, placedWay);
        const shape = isUsed && wayShape(placedWay, tags);
        if (shape) sorter.add({ osmId: `way/${id}`, tags, shape });
      }
      storeMembers(job.members, members);
    }
  } finally {
    nodes.close();
  }
  return { settlements: sorter.finish(), firstUses: nodes.firstUses };
}

export function readRelations(job: Batch & { members: MemberWays }): Sorted {
  const sorter = new Sorter(job.scratch, job.source);
  for (const place of job.places) {
    const { relations } = readBlock(job.extract, place, ['relation']);
    for (const { id, tags = {}, members } of relations.filter(isUsedArea)) {
      const ways = (inner: boolean): PlacedWay[] => {
        const chosen = members.filter(
          ({ type, role }) => type === 'way' && (role === 'inner') === inner,
        );
        return readMembers(
          job.members,
          chosen.map(({ ref }) => ref),
        );
      };
      const shape = multipolygonShape(ways(false), ways(true));
      if (shape) sorter.add({ osmId: `relation/${id}`, tags, shape });
    }
  }
  return { settlements: sorter.finish() };
}
