// Nodes' positions wait on disk for their ways, in pages. Only each page's first id stays in memory.
import { closeSync, openSync, readSync } from 'node:fs';
import { item } from '../arrays';
import { addTo, bytesOf, sharedNumbers, type SharedFile } from '../files';
import type { Position } from '../map-object';
import { RegionError } from '../region-error';
import { UNITS_PER_DEGREE } from '../segments';
import type { Nodes } from './pbf-block';

const PAGE_NODES = 128;
/** A page holds its nodes' keys, then their longitudes, then their latitudes. */
const PAGE_NUMBERS = 3 * PAGE_NODES;
const PAGE_BYTES = 4 * PAGE_NUMBERS;
/** A key is twice the id's distance from the page's first, plus one if the node has tags. */
const NO_KEY = 2 ** 31 - 1;
const MAX_ID_SPAN = 2 ** 29;
const CACHED_PAGES = 8192;
const MAX_RUNS = 256;

/** One block's nodes, on pages that follow each other. */
export interface StoredNodes {
  firstPage: number;
  firstIds: Float64Array;
  lastId: number;
}

/** Pages in the order of their ids. A sorted extract is a single run. */
export interface NodeRun {
  firstIds: Float64Array;
  pages: Float64Array;
}

export function storeNodes(file: SharedFile, { ids, lons, lats, tags }: Nodes): StoredNodes {
  const order = ids.map((_, at) => at);
  if (ids.some((id, at) => id < (ids[at - 1] ?? id)))
    order.sort((a, b) => item(ids, a) - item(ids, b));
  const firstIds: number[] = [];
  const starts: number[] = [];
  for (let rank = 0, start = -PAGE_NODES, firstId = 0; rank < order.length; rank++) {
    const id = ids[order[rank] as number] as number;
    if (rank - start < PAGE_NODES && id - firstId < MAX_ID_SPAN) continue;
    starts.push((start = rank));
    firstIds.push((firstId = id));
  }
  const isTagged = new Uint8Array(ids.length);
  for (const at of tags.keys()) isTagged[at] = 1;
  const pages = new Int32Array(starts.length * PAGE_NUMBERS).fill(NO_KEY);
  starts.forEach((start, page) => {
    const firstId = firstIds[page] as number;
    const end = starts[page + 1] ?? order.length;
    for (let rank = start, slot = page * PAGE_NUMBERS; rank < end; rank++, slot++) {
      const at = order[rank] as number;
      pages[slot] = 2 * ((ids[at] as number) - firstId) + (isTagged[at] as number);
      pages[slot + PAGE_NODES] = lons[at] as number;
      pages[slot + 2 * PAGE_NODES] = lats[at] as number;
    }
  });
  return {
    firstPage: addTo(file, bytesOf(pages)) / PAGE_BYTES,
    firstIds: new Float64Array(firstIds),
    lastId: item(ids, order.at(-1) ?? 0),
  };
}

export function runsOf(extract: string, blocks: StoredNodes[]): NodeRun[] {
  const chains: StoredNodes[][] = [];
  for (const block of blocks.toSorted((a, b) => item(a.firstIds, 0) - item(b.firstIds, 0))) {
    const chain = chains.find((before) => (before.at(-1)?.lastId ?? 0) < item(block.firstIds, 0));
    if (chain) chain.push(block);
    else if (chains.push([block]) > MAX_RUNS) {
      throw new RegionError(`${extract} has its nodes in no order. Rewrite it with "osmium sort".`);
    }
  }
  return chains.map((chain) => {
    const count = chain.reduce((sum, { firstIds }) => sum + firstIds.length, 0);
    const run = { firstIds: sharedNumbers(count), pages: sharedNumbers(count) };
    let at = 0;
    for (const { firstIds, firstPage } of chain) {
      run.firstIds.set(firstIds, at);
      for (let page = 0; page < firstIds.length; page++) run.pages[at++] = firstPage + page;
    }
    return run;
  });
}

/** A bit for each stored node, to tell which ones a way has used. */
export function usageBits({ end }: SharedFile): Uint8Array {
  return new Uint8Array(new SharedArrayBuffer((Number(end[0]) / PAGE_BYTES) * (PAGE_NODES / 8)));
}

/** The position of the last id that is not above the given one, or -1. */
export function floorIndex(sorted: Float64Array, id: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] as number) <= id) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export class NodeReader {
  /** How many nodes without tags it was the first to use. Counted only with `used`. */
  firstUses = 0;
  private file: number | undefined;
  private readonly cache = new Int32Array(CACHED_PAGES * PAGE_NUMBERS);
  private readonly cacheBytes = bytesOf(this.cache);
  private readonly cachedPages = new Int32Array(CACHED_PAGES).fill(-1);
  private lastIndex = 0;

  /** The runs are tried in their order. */
  constructor(
    private readonly path: string,
    private readonly runs: NodeRun[],
    private readonly used?: Uint8Array,
  ) {}

  find(id: number): Position | undefined {
    for (const run of this.runs) {
      const position = this.findIn(run, id);
      if (position) return position;
    }
    return undefined;
  }

  close(): void {
    if (this.file !== undefined) closeSync(this.file);
  }

  private findIn({ firstIds, pages }: NodeRun, id: number): Position | undefined {
    let index = this.lastIndex;
    // A way's nodes were mostly made together, and so share a page.
    const isSamePage =
      index + 1 < firstIds.length &&
      id >= (firstIds[index] as number) &&
      id < (firstIds[index + 1] as number);
    if (!isSamePage) index = floorIndex(firstIds, id);
    if (index < 0) return undefined;
    this.lastIndex = index;

    const page = pages[index] as number;
    const start = this.load(page);
    const { cache, used } = this;
    const distance = id - (firstIds[index] as number);
    let slot = start;
    for (let step = PAGE_NODES >> 1; step > 0; step >>= 1) {
      if ((cache[slot + step] as number) >> 1 <= distance) slot += step;
    }
    const key = cache[slot] as number;
    if (key === NO_KEY || key >> 1 !== distance) return undefined;
    if (used && key % 2 === 0) {
      const bit = 1 << (slot & 7);
      const before = Atomics.or(used, page * (PAGE_NODES / 8) + ((slot - start) >> 3), bit);
      if ((before & bit) === 0) this.firstUses++;
    }
    return [
      (cache[slot + PAGE_NODES] as number) / UNITS_PER_DEGREE,
      (cache[slot + 2 * PAGE_NODES] as number) / UNITS_PER_DEGREE,
    ];
  }

  /** Where the page begins in the cache. */
  private load(page: number): number {
    const place = page % CACHED_PAGES;
    if (this.cachedPages[place] !== page) {
      this.file ??= openSync(this.path, 'r');
      readSync(this.file, this.cacheBytes, place * PAGE_BYTES, PAGE_BYTES, page * PAGE_BYTES);
      this.cachedPages[place] = page;
    }
    return place * PAGE_NUMBERS;
  }
}
