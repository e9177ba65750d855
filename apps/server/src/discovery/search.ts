import {
  distanceKm,
  LIMITS,
  MINUTE_MS,
  NearMisses,
  type Loosening,
  type Pins,
  type VenueFilters,
  type VenuePage,
  type VenueSearch,
} from '@breakfast/contract';
import { BLOCK_SIZE } from './band';
import { lowestBit } from './bits';
import { readCursor, writeCursor } from './cursor';
import { addSummary } from './indexed-venue';
import { jsonBytes, jsonMembers } from './json-bytes';
import { Probe } from './probe';
import { Shortlist } from './shortlist';
import { Tally } from './tally';
import type { VenueIndex } from './venue-index';

function startOfMinute(now: number): number {
  return now - (now % MINUTE_MS);
}

function findLoosenings(index: VenueIndex, filters: VenueFilters, minute: number): Loosening[] {
  const probe = new Probe(filters);
  const misses = new NearMisses();
  for (const { band, start, end } of index.around(filters, LIMITS.radiusKm.max, minute)) {
    for (let at = start; at < end; at++) {
      const chordKm = probe.chordKm(band.points, at);
      if (probe.isWithinRadius(band, at, chordKm)) misses.addUnmet(probe.unmet(band, at));
      else if (chordKm <= misses.reachKm && probe.meetsFilters(band, at)) {
        misses.addFarther(distanceKm(filters, band.venueAt(at)));
      }
    }
  }
  return misses.loosenings();
}

/** A `VenuePage`, as the bytes of its JSON. */
export function findPage(index: VenueIndex, search: VenueSearch, now: number): Buffer {
  const { sort, limit, cursor } = search;
  const minute = startOfMinute(now);
  const probe = new Probe(search);
  const tally = new Tally();
  // One more than the page holds tells whether another follows.
  const best = new Shortlist(search, probe, limit + 1, cursor ? readCursor(sort, cursor) : null);
  for (const stretch of index.around(search, search.radius, minute)) {
    probe.scan(stretch, (band, block, matches, leastKm) => {
      tally.add(band, block, matches);
      best.offer(band, block, matches, leastKm);
    });
  }

  const placed = best.inOrder();
  const last = placed.length > limit ? placed[limit - 1] : undefined;
  const counts = tally.counts();
  const rest: Omit<VenuePage, 'venues'> = {
    ...counts,
    next: last ? writeCursor(sort, last) : null,
    loosen: counts.total === 0 ? findLoosenings(index, search, minute) : [],
  };
  const pieces = ['{', jsonMembers(rest), ',"venues":['];
  placed.slice(0, limit).forEach(({ venue }, at) => {
    if (at > 0) pieces.push(',');
    addSummary(pieces, venue, minute);
  });
  pieces.push(']}');
  return jsonBytes(pieces.join(''));
}

export function findPins(index: VenueIndex, filters: VenueFilters, now: number): Pins {
  const probe = new Probe(filters);
  const pins: Pins['pins'] = [];
  for (const stretch of index.around(filters, filters.radius, startOfMinute(now))) {
    probe.scan(stretch, (band, block, matches) => {
      for (let bits = matches; bits !== 0; bits &= bits - 1) {
        const { id, lat, lon } = band.venueAt(block * BLOCK_SIZE + lowestBit(bits));
        pins.push([id, lat, lon]);
      }
    });
  }
  return { pins };
}
