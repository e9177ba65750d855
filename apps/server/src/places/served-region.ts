import {
  areCitiesIndexed,
  manifestStamp,
  openRegion,
  RegionError,
  startThreads,
  type AnswerTo,
  type DetailsOf,
  type Question,
  type QuestionName,
  type Region,
  type Reply,
} from '@breakfast/region';
import type { Piscina } from 'piscina';
import type { Context } from '../context';
import { Refusal, unavailable } from '../http/refusal';
import { cacheFolder } from './city-index';

/** More questions than this would wait for seconds, and are turned away. */
const MAX_WAITING = 500;
/** A heap is collected sooner the lower its limit. Indexing the cities needs the most. */
const THREAD_HEAP = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 24 };

/** This node's region and the world's cities. It follows rebuilds of the region without a restart. */
export class ServedRegion {
  private current: Region | null = null;
  /** Walks have a thread of their own, since a long one would hold up someone's typing. */
  private readonly threads = new Map<'walks' | 'searches', Piscina>();
  private indexingCities: Promise<unknown> | undefined;
  private loggedDamage: string | undefined;

  constructor(private readonly context: Pick<Context, 'settings' | 'log' | 'indexCitiesApart'>) {}

  /** Only its manifest is read on this thread. A damaged one counts as none: the rest of the service does not need it. */
  open(): Region | null {
    try {
      return (this.current = openRegion(this.context.settings.regionDir, this.current));
    } catch (error) {
      if (!(error instanceof RegionError)) throw error;
      this.logDamage(error.message);
      return null;
    }
  }

  require(): Region {
    const region = this.open();
    if (!region) throw new Refusal('not_found', { message: 'No region is built.' });
    return region;
  }

  /** Gets ready in the background, once the service is listening. */
  prepare(): void {
    const { settings, log, indexCitiesApart } = this.context;
    if (!areCitiesIndexed(cacheFolder(settings))) {
      this.indexingCities = indexCitiesApart?.().then(() => (this.indexingCities = undefined));
    }
    const centre = this.open()?.info;
    if (!centre) return;
    const at = { lat: centre.lat, lon: centre.lon };
    Promise.all([this.ask('walk', at, at), this.ask('findBusinesses', centre.name, at)]).catch(
      (error: Error) => log.debug(error, 'The region was not loaded ahead'),
    );
  }

  async ask<Name extends QuestionName>(
    name: Name,
    ...details: DetailsOf<Name>
  ): Promise<AnswerTo<Name>> {
    const { settings } = this.context;
    const thread = this.threadFor(name === 'walk' ? 'walks' : 'searches');
    if (thread.queueSize >= MAX_WAITING) throw unavailable();
    const question: Question = {
      name,
      details,
      regionDir: settings.regionDir,
      cacheFolder: cacheFolder(settings),
      areCitiesComing: this.indexingCities !== undefined,
    };
    const reply = (await thread.run(question)) as Reply;
    if (reply === 'needs cities') {
      await this.indexingCities;
      return this.ask(name, ...details);
    }
    if (reply.damage) this.logDamage(reply.damage);
    return reply.answer as AnswerTo<Name>;
  }

  async close(): Promise<void> {
    await Promise.all([...this.threads.values()].map((thread) => thread.destroy()));
  }

  private threadFor(job: 'walks' | 'searches'): Piscina {
    let thread = this.threads.get(job);
    if (!thread) {
      thread = startThreads('search-thread', {
        minThreads: 1,
        maxThreads: 1,
        resourceLimits: THREAD_HEAP,
      });
      thread.on('error', (error: Error) =>
        this.context.log.error(error, `The thread for ${job} failed`),
      );
      this.threads.set(job, thread);
    }
    return thread;
  }

  /** Once for each build. */
  private logDamage(message: string): void {
    let stamp = 'unreadable';
    try {
      stamp = manifestStamp(this.context.settings.regionDir) ?? stamp;
    } catch {
      // The folder itself is what cannot be read.
    }
    if (stamp !== this.loggedDamage) this.context.log.warn(message);
    this.loggedDamage = stamp;
  }
}
