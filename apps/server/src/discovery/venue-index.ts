import type { Criteria, Dish, LatLon, Select, VenueSummary } from '@breakfast/contract';
import { Band } from './band';
import { BLOCK_SIZE, lowestBit } from './block-sets';
import { toIndexed, type IndexedVenue } from './indexed-venue';
import { Probe } from './probe';
import { Schedules } from './schedules';
import { Shortlist } from './shortlist';
import { surroundings } from './sphere';
import { Tally } from './tally';

const BANDS_PER_DEGREE = 100;

// Takes in a venue that lies exactly on the eastern edge, such as at longitude 180.
const JUST_PAST = 1e-9;

/** Neighbouring venues of one band, from `start` up to but not including `end`. */
export interface Stretch {
  band: Band;
  start: number;
  end: number;
}

interface Strip {
  members: Set<IndexedVenue>;
  /** Null after a change, until a search comes this way. */
  packed: Band | null;
}

function bandNumber(lat: number): number {
  return Math.floor((lat + 90) * BANDS_PER_DEGREE);
}

/** Every venue that Discover may show. A change repacks only its own band, about a kilometre high. */
export class VenueIndex {
  private readonly strips = new Map<number, Strip>();
  private readonly byId = new Map<string, IndexedVenue>();
  private readonly schedules = new Schedules();

  /** Adds a venue that is not in the index. */
  add(summary: VenueSummary, dishes: Dish[]): void {
    const venue = toIndexed(summary, dishes, this.schedules.take(summary));
    this.byId.set(venue.id, venue);
    this.unpack(venue).add(venue);
  }

  remove(id: string): void {
    const venue = this.byId.get(id);
    if (!venue) return;
    this.byId.delete(id);
    this.schedules.release(venue.timetable);
    this.unpack(venue).delete(venue);
  }

  readonly select: Select<IndexedVenue> = (criteria, window) => {
    const probe = new Probe(criteria);
    const tally = new Tally(criteria.now);
    const shortlist = new Shortlist(criteria.filters, probe, window);
    for (const stretch of this.around(criteria)) {
      probe.scan(stretch, (band, block, matches, leastKm) => {
        tally.add(band, block, matches, probe.text?.uncounted);
        shortlist.offer(band, block, matches, leastKm);
      });
    }
    return { counts: tally.counts(probe.unknownHours), placed: shortlist.inOrder() };
  };

  /** Every match, in no order. */
  selectAll(criteria: Criteria): IndexedVenue[] {
    const probe = new Probe(criteria);
    const venues: IndexedVenue[] = [];
    for (const stretch of this.around(criteria)) {
      probe.scan(stretch, (band, block, matches) => {
        for (let bits = matches; bits !== 0; bits &= bits - 1) {
          venues.push(band.venueAt(block * BLOCK_SIZE + lowestBit(bits)));
        }
      });
    }
    return venues;
  }

  /** Stretches that hold the whole circle. */
  private around({ filters }: Criteria): Stretch[] {
    const { south, north, longitudes } = surroundings(filters, filters.radius);
    const stretches: Stretch[] = [];
    for (let number = bandNumber(south); number <= bandNumber(north); number++) {
      const strip = this.strips.get(number);
      if (!strip) continue;
      const band = (strip.packed ??= new Band(strip.members));
      for (const [west, east] of longitudes) {
        const start = band.countWestOf(west);
        const end = band.countWestOf(east + JUST_PAST);
        if (start < end) stretches.push({ band, start, end });
      }
    }
    return stretches;
  }

  private unpack({ lat }: LatLon): Set<IndexedVenue> {
    const members = this.strips.get(bandNumber(lat))?.members ?? new Set();
    this.strips.set(bandNumber(lat), { members, packed: null });
    return members;
  }
}
