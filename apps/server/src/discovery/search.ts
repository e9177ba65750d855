import {
  distanceKm,
  LIMITS,
  MINUTE_MS,
  NearMisses,
  Tally,
  type Loosening,
  type Pins,
  type VenueFilters,
  type VenuePage,
  type VenueSearch,
} from '@breakfast/contract';
import { readCursor, writeCursor } from './cursor';
import { summaryJson } from './indexed-venue';
import { jsonBytes, jsonMembers } from './json-bytes';
import { Probe } from './probe';
import { Shortlist } from './shortlist';
import type { Stretch, VenueIndex } from './venue-index';

function startOfMinute(now: number): number {
  return now - (now % MINUTE_MS);
}

function gather({ band, start, end }: Stretch, probe: Probe, tally: Tally, best: Shortlist): void {
  for (let at = start; at < end; at++) {
    if (!probe.meetsFilters(band, at)) continue;
    const chordKm = probe.chordKm(band, at);
    if (!probe.isWithinRadius(band, at, chordKm)) continue;
    tally.add(band.traits[at] ?? 0);
    best.offer(band, at, chordKm);
  }
}

function findLoosenings(index: VenueIndex, filters: VenueFilters, minute: number): Loosening[] {
  const probe = new Probe(filters);
  const misses = new NearMisses();
  for (const { band, start, end } of index.around(filters, LIMITS.radiusKm.max, minute)) {
    for (let at = start; at < end; at++) {
      const chordKm = probe.chordKm(band, at);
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
  const best = new Shortlist(search, limit + 1, cursor ? readCursor(sort, cursor) : null);
  for (const stretch of index.around(search, search.radius, minute)) {
    gather(stretch, probe, tally, best);
  }

  const placed = best.inOrder();
  const last = placed.length > limit ? placed[limit - 1] : undefined;
  const counts = tally.counts();
  const rest: Omit<VenuePage, 'venues'> = {
    ...counts,
    next: last ? writeCursor(sort, last) : null,
    loosen: counts.total === 0 ? findLoosenings(index, search, minute) : [],
  };
  const venues = placed.slice(0, limit).map(({ venue }) => summaryJson(venue, minute));
  return jsonBytes(`{"venues":[${venues.join()}],${jsonMembers(rest)}}`);
}

export function findPins(index: VenueIndex, filters: VenueFilters, now: number): Pins {
  const probe = new Probe(filters);
  const pins: Pins['pins'] = [];
  for (const { band, start, end } of index.around(filters, filters.radius, startOfMinute(now))) {
    for (let at = start; at < end; at++) {
      if (!probe.meetsFilters(band, at)) continue;
      if (!probe.isWithinRadius(band, at, probe.chordKm(band, at))) continue;
      const { id, lat, lon } = band.venueAt(at);
      pins.push([id, lat, lon]);
    }
  }
  return { pins };
}
