// The steps of a build that any thread can take. This is the entry of the build's threads.
import { bindBooks } from '../addresses/address-book';
import { makeSites } from '../addresses/sites';
import { RegionError } from '../region-error';
import { readMontevideo } from '../sources/montevideo';
import { readNodes, readRelations, readWays, type Sorted } from '../sources/read-blocks';
import { joinTiles } from '../tiles/join-tiles';
import { drawSea } from '../tiles/sea';
import { buildPiece, quarterPiece } from './build-piece';
import { Sorter } from './sorter';

async function readDemoCity({ scratch }: { scratch: string }): Promise<Sorted> {
  const sorter = new Sorter(scratch, 0);
  for (const object of await readMontevideo()) sorter.add(object);
  return { settlements: sorter.finish() };
}

const TASKS = {
  readDemoCity,
  readNodes,
  readWays,
  readRelations,
  quarterPiece,
  buildPiece,
  drawSea,
  makeSites,
  bindBooks,
  joinTiles,
};

export type TaskName = keyof typeof TASKS;
export type JobOf<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type ResultOf<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

/** An error loses its class and its code on the way to another thread. */
export type Outcome = { result: unknown } | { refusal: string } | { code: string };

export default async function runTask({
  name,
  job,
}: {
  name: TaskName;
  job: unknown;
}): Promise<Outcome> {
  try {
    return { result: await TASKS[name](job as never) };
  } catch (error) {
    if (error instanceof RegionError) return { refusal: error.message };
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall && code) return { code };
    throw error;
  }
}
