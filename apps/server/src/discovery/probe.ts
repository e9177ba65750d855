import {
  distanceKm,
  NAME_BIT,
  nameSpellings,
  nameTest,
  traitBits,
  unmetBits,
  type VenueFilters,
} from '@breakfast/contract';
import type { Band } from './band';
import { letterPairs } from './indexed-venue';
import { chordOfArc, DOUBT_KM, pointInSpace } from './sphere';

/** One search's filters, in the form that tests a band's venues quickest. */
export class Probe {
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly radiusChord: number;
  private readonly wanted: number;
  private readonly fitsName: ((key: string) => boolean) | null;
  private readonly wantedPairs: number;

  constructor(private readonly filters: VenueFilters) {
    [this.x, this.y, this.z] = pointInSpace(filters);
    this.radiusChord = chordOfArc(filters.radius);
    this.wanted = traitBits(filters);
    const { q } = filters;
    this.fitsName = q === null ? null : nameTest(q);
    this.wantedPairs =
      q === null
        ? 0
        : nameSpellings(q)
            .map(letterPairs)
            .reduce((a, b) => a & b);
  }

  meetsFilters(band: Band, at: number): boolean {
    return unmetBits(this.wanted, band.traits[at] ?? 0) === 0 && this.hasName(band, at);
  }

  unmet(band: Band, at: number): number {
    return unmetBits(this.wanted, band.traits[at] ?? 0) | (this.hasName(band, at) ? 0 : NAME_BIT);
  }

  /** Straight through the Earth: it orders venues as the distance does, at a fraction of the cost. */
  chordKm({ points }: Band, at: number): number {
    const x = (points[at * 3] ?? 0) - this.x;
    const y = (points[at * 3 + 1] ?? 0) - this.y;
    const z = (points[at * 3 + 2] ?? 0) - this.z;
    return Math.sqrt(x * x + y * y + z * z);
  }

  isWithinRadius(band: Band, at: number, chordKm: number): boolean {
    if (Math.abs(chordKm - this.radiusChord) > DOUBT_KM) return chordKm < this.radiusChord;
    return distanceKm(this.filters, band.venueAt(at)) <= this.filters.radius;
  }

  private hasName(band: Band, at: number): boolean {
    if (this.fitsName === null) return true;
    const mayFit = unmetBits(this.wantedPairs, band.letterPairs[at] ?? 0) === 0;
    return mayFit && this.fitsName(band.venueAt(at).nameKey);
  }
}
