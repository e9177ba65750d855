import { join } from 'node:path';
import {
  areCitiesIndexed,
  Cities,
  openRegion,
  RegionError,
  type PlaceSources,
  type Region,
} from '@breakfast/region';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

function cacheFolder({ dataDir }: Settings): string {
  return join(dataDir, 'cache');
}

export function loadCities(
  settings: Settings,
  buildApart?: Context['indexCitiesApart'],
): Promise<Cities> {
  return Cities.load(cacheFolder(settings), buildApart);
}

/** What this node knows of the world. It follows rebuilds of the region without a restart. */
export class Atlas {
  private current: Region | null = null;
  private indexingCities: Promise<unknown> | undefined;
  private loadingCities: Promise<Cities> | undefined;
  /** The one that was last logged, or null for a manifest that cannot be read. */
  private damaged: Region | null | undefined;

  constructor(private readonly context: Pick<Context, 'settings' | 'log' | 'indexCitiesApart'>) {}

  /** Undefined with no region. A damaged one counts as none: the rest of the service does not need it. */
  fromRegion<Part>(read: (region: Region) => Part): Part | undefined {
    const previous = this.current;
    this.current = null;
    try {
      this.current = openRegion(this.context.settings.regionDir, previous);
      if (this.damaged === null) this.damaged = undefined;
      return this.current ? read(this.current) : undefined;
    } catch (error) {
      if (!(error instanceof RegionError)) throw error;
      if (this.damaged !== this.current) this.context.log.warn(error.message);
      this.damaged = this.current;
      return undefined;
    }
  }

  requireRegion(): Region {
    const region = this.fromRegion((opened) => opened);
    if (!region) throw new Refusal('not_found', { message: 'No region is built.' });
    return region;
  }

  /** Has a missing index built in the background. This process loads it only for a search. */
  prepareCities(): void {
    const { settings, indexCitiesApart } = this.context;
    if (!areCitiesIndexed(cacheFolder(settings))) this.indexingCities = indexCitiesApart?.();
  }

  cities(): Promise<Cities> {
    return (this.loadingCities ??= this.openCities());
  }

  sources(): PlaceSources {
    return {
      addresses: this.fromRegion(({ addresses }) => addresses),
      cities: () => this.cities(),
    };
  }

  private async openCities(): Promise<Cities> {
    await this.indexingCities;
    try {
      return await loadCities(this.context.settings, this.context.indexCitiesApart);
    } catch (error) {
      // The next search tries again.
      this.loadingCities = undefined;
      throw error;
    }
  }
}
