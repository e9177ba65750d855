import type { LatLon, VenueSummary } from '@breakfast/contract';
import { Band } from './band';
import { toIndexed, type IndexedVenue } from './indexed-venue';
import { Schedules } from './schedules';
import { surroundings } from './sphere';

const BANDS_PER_DEGREE = 100;

// Takes in a venue that lies exactly on the eastern edge, such as at longitude 180.
const JUST_PAST = 1e-9;

/** Neighbouring venues of one band, from `start` up to but not including `end`. */
export interface Stretch {
  band: Band;
  start: number;
  end: number;
}

function bandNumber(lat: number): number {
  return Math.floor((lat + 90) * BANDS_PER_DEGREE);
}

/** Every venue that Discover may show. A change repacks only its own band, about a kilometre high. */
export class VenueIndex {
  private readonly bands = new Map<number, Band>();
  private readonly byId = new Map<string, IndexedVenue>();
  private readonly schedules = new Schedules();
  /** The bands to repack, with the venues that each gains. */
  private readonly unsettled = new Map<number, IndexedVenue[]>();

  /** Adds a venue that is not in the index. Searches see this, like `remove`, only after `settle`. */
  add(summary: VenueSummary): void {
    const venue = toIndexed(summary, this.schedules);
    this.byId.set(venue.id, venue);
    this.unsettle(venue).push(venue);
  }

  remove(id: string): void {
    const venue = this.byId.get(id);
    if (!venue) return;
    venue.replaced = true;
    this.byId.delete(id);
    this.schedules.release(venue.schedule);
    this.unsettle(venue);
  }

  settle(): void {
    for (const [number, gained] of this.unsettled) {
      const kept = this.bands.get(number)?.remaining() ?? [];
      const venues = kept.concat(gained.filter((venue) => !venue.replaced));
      if (venues.length > 0) this.bands.set(number, new Band(venues));
      else this.bands.delete(number);
    }
    this.unsettled.clear();
  }

  /** Stretches that hold the whole circle. */
  around(centre: LatLon, radiusKm: number, minute: number): Stretch[] {
    const { south, north, longitudes } = surroundings(centre, radiusKm);
    const stretches: Stretch[] = [];
    for (let number = bandNumber(south); number <= bandNumber(north); number++) {
      const band = this.bands.get(number);
      if (!band) continue;
      for (const [west, east] of longitudes) {
        const start = band.countWestOf(west);
        const end = band.countWestOf(east + JUST_PAST);
        if (start === end) continue;
        band.setClock(minute);
        stretches.push({ band, start, end });
      }
    }
    return stretches;
  }

  private unsettle({ lat }: LatLon): IndexedVenue[] {
    const gained = this.unsettled.get(bandNumber(lat)) ?? [];
    this.unsettled.set(bandNumber(lat), gained);
    return gained;
  }
}
