import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Settlement } from '../addresses/settlements';
import { item } from '../arrays';
import type { Crew } from '../build/crew';
import { sharedFile } from '../files';
import { indexHouseStreets, type HouseStreets } from './house-streets';
import { expectMembers } from './member-ways';
import { runsOf, usageBits } from './node-store';
import type { ElementKind } from './pbf-block';
import { cutOff, type BlockPlace } from './pbf-file';
import type { Batch, BlockSurvey } from './read-blocks';

const MAX_UNUSED_NODES = 0.02;
/** Larger batches make fewer appends, and smaller ones keep every thread busy to the end. */
const BATCH_BYTES = { least: 2 ** 18, most: 2 ** 23 };
const BATCHES_PER_THREAD = 6;

export interface Extract {
  file: string;
  blocks: BlockPlace[];
}

export interface SortedSources {
  settlements: Settlement[];
  houseStreets: HouseStreets;
}

function bytesIn(places: BlockPlace[]): number {
  return places.reduce((sum, [, length]) => sum + length, 0);
}

function batchesOf(extracts: Extract[], scratch: string, threads: number): Batch[] {
  const even = bytesIn(extracts.flatMap(({ blocks }) => blocks)) / threads / BATCHES_PER_THREAD;
  const most = Math.max(BATCH_BYTES.least, Math.min(BATCH_BYTES.most, even));
  return extracts.flatMap(({ file, blocks }, source) => {
    const batches: Batch[] = [];
    let bytes = Infinity;
    for (const place of blocks) {
      if (bytes >= most) {
        batches.push({ scratch, extract: file, source, places: [] });
        bytes = 0;
      }
      batches.at(-1)?.places.push(place);
      bytes += place[1];
    }
    return batches;
  });
}

/**
 * The format has no end mark. A file that stops between two blocks ends on a full one, has not
 * reached its relations, and holds the nodes of ways that never came.
 */
function mayStopEarly(surveys: BlockSurvey[]): boolean {
  const sizes = surveys.map(({ counts }) => counts.node + counts.way + counts.relation);
  const has = (kind: ElementKind): boolean => surveys.some(({ counts }) => counts[kind] > 0);
  return !has('relation') && (!has('way') || sizes.every((size) => size <= (sizes.at(-1) ?? 0)));
}

/** Sends every object of the extracts to its pieces. */
export async function readExtracts(
  extracts: Extract[],
  scratch: string,
  crew: Crew,
): Promise<SortedSources> {
  const weigh = ({ places }: Batch): number => bytesIn(places);
  const nodeFile = sharedFile(join(scratch, 'nodes'));
  const nodeJobs = batchesOf(extracts, scratch, crew.threads).map((batch) => ({
    ...batch,
    nodeFile,
  }));
  const fromNodes = await crew.run('readNodes', nodeJobs, weigh);
  const surveys = extracts.map((_, source) =>
    fromNodes
      .filter((__, at) => item(nodeJobs, at).source === source)
      .flatMap((read) => read.surveys),
  );
  const batchesWith = (kind: ElementKind): Batch[] => {
    const narrowed = extracts.map(({ file }, source) => ({
      file,
      blocks: item(surveys, source).flatMap(({ counts, place }) =>
        counts[kind] > 0 ? [place] : [],
      ),
    }));
    return batchesOf(narrowed, scratch, crew.threads);
  };

  const runs = extracts.map(({ file }, source) =>
    runsOf(
      file,
      item(surveys, source).flatMap(({ stored }) => stored ?? []),
    ),
  );
  const members = expectMembers(
    join(scratch, 'members'),
    surveys.flat().map(({ memberIds }) => memberIds),
  );
  const suspects = surveys.map(mayStopEarly);
  const used = suspects.includes(true) ? usageBits(nodeFile) : undefined;
  const wayJobs = batchesWith('way').map((batch) => ({
    ...batch,
    nodeFile,
    members,
    // A way that one extract cut at its edge may find the rest of its nodes in another.
    runs: [...item(runs, batch.source), ...runs.toSpliced(batch.source, 1).flat()],
    used: suspects[batch.source] ? used : undefined,
  }));
  const fromWays = await crew.run('readWays', wayJobs, weigh);
  rmSync(nodeFile.path, { force: true });

  extracts.forEach(({ file }, source) => {
    if (!suspects[source]) return;
    const sum = (count: (survey: BlockSurvey) => number): number =>
      item(surveys, source).reduce((total, survey) => total + count(survey), 0);
    const uses = fromWays.filter((_, at) => item(wayJobs, at).source === source);
    const unused = uses.reduce(
      (left, { firstUses }) => left - firstUses,
      sum((survey) => survey.untaggedNodes),
    );
    const nodes = sum(({ counts }) => counts.node);
    if (unused > nodes * MAX_UNUSED_NODES || item(surveys, source).length === 0) throw cutOff(file);
  });

  const relationJobs = batchesWith('relation').map((batch) => ({ ...batch, members }));
  const fromRelations = await crew.run('readRelations', relationJobs, weigh);
  rmSync(members.file.path, { force: true });
  return {
    settlements: [...fromNodes, ...fromWays, ...fromRelations].flatMap((read) => read.settlements),
    houseStreets: indexHouseStreets(surveys.flat().flatMap(({ streets }) => streets)),
  };
}
