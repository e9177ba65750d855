import type { TypedWord } from '@breakfast/contract';
import { BlockSets } from './block-sets';

const KINDS = 256;
// Further runs would rule out too few names to pay for the look.
const RUNS_CHECKED = 5;

/** A number below `KINDS` for each run of two and of three letters. A name has those of any part of it. */
function letterRuns(text: string): number[] {
  const kind = (letters: number): number => Math.imul(letters, 0x9e3779b1) >>> 24;
  const runs: number[] = [];
  for (let at = 1; at < text.length; at++) {
    const pair = text.charCodeAt(at - 1) * 251 + text.charCodeAt(at);
    runs.push(kind(pair));
    if (at > 1) runs.push(kind(text.charCodeAt(at - 2) * 63_001 + pair));
  }
  return runs;
}

/** For each block of names and kind of run, the names that have such a run. */
export function indexRuns(keys: string[]): BlockSets {
  return BlockSets.of(keys, KINDS, letterRuns);
}

/** Some of the runs that a name must have to hold all the words, in whichever of their spellings. */
export function requiredRuns(words: readonly TypedWord[]): number[] {
  const required = new Set<number>();
  for (const word of words) {
    const [first = [], ...others] = word.map((spelling) => new Set(letterRuns(spelling)));
    for (const run of first) if (others.every((other) => other.has(run))) required.add(run);
  }
  const runs = [...required];
  const step = Math.max(1, runs.length / RUNS_CHECKED);
  return runs.filter((_, at) => at % step < 1);
}
