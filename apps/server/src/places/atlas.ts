import { join } from 'node:path';
import { Cities, openRegion, RegionError, type PlaceSources, type Region } from '@breakfast/region';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

export function loadCities(
  { dataDir }: Settings,
  buildApart?: Context['indexCitiesApart'],
): Promise<Cities> {
  return Cities.load(join(dataDir, 'cache'), buildApart);
}

/** What this node knows of the world. It follows rebuilds of the region without a restart. */
export class Atlas {
  private current: Region | null = null;
  private loadingCities: Promise<Cities> | undefined;
  private hasWarned = false;

  constructor(private readonly context: Pick<Context, 'settings' | 'log' | 'indexCitiesApart'>) {}

  /** A region that cannot be opened counts as none: the rest of the service does not need it. */
  region(): Region | null {
    try {
      this.current = openRegion(this.context.settings.regionDir, this.current);
      this.hasWarned = false;
    } catch (error) {
      if (!(error instanceof RegionError)) throw error;
      if (!this.hasWarned) this.context.log.warn(error.message);
      [this.current, this.hasWarned] = [null, true];
    }
    return this.current;
  }

  requireRegion(): Region {
    const region = this.region();
    if (!region) throw new Refusal('not_found', { message: 'No region is built.' });
    return region;
  }

  cities(): Promise<Cities> {
    const { settings, indexCitiesApart } = this.context;
    return (this.loadingCities ??= loadCities(settings, indexCitiesApart));
  }

  sources(): PlaceSources {
    return { addresses: this.region()?.addresses, cities: () => this.cities() };
  }
}
