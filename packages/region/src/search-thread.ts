// The entry of the threads that answer questions about places, so that no request waits behind one.
import type { LatLon } from '@breakfast/contract';
import { Cities } from './cities/cities';
import { geocode, reverseGeocode, type PlaceSearch, type PlaceSources } from './geocode';
import { openRegion, type Region } from './region';
import { RegionError } from './region-error';

interface Knowledge {
  region: Region | null;
  cities: PlaceSources['cities'];
}

const QUESTIONS = {
  geocode: ({ region, cities }: Knowledge, text: string, search: PlaceSearch) =>
    geocode({ addresses: region?.addresses, cities }, text, search),
  findCity: ({ cities }: Knowledge, text: string, search: PlaceSearch) =>
    geocode({ addresses: undefined, cities }, text, search),
  reverseGeocode: ({ region, cities }: Knowledge, at: LatLon, language: PlaceSearch['language']) =>
    reverseGeocode({ addresses: region?.addresses, cities }, at, language),
  findBusinesses: ({ region }: Knowledge, text: string, near: LatLon | undefined) =>
    region?.searchBusinesses(text, near) ?? [],
  walk: ({ region }: Knowledge, from: LatLon, to: LatLon) => region?.walk(from, to) ?? null,
};

export type QuestionName = keyof typeof QUESTIONS;
export type DetailsOf<Name extends QuestionName> =
  Parameters<(typeof QUESTIONS)[Name]> extends [Knowledge, ...infer Details] ? Details : never;
export type AnswerTo<Name extends QuestionName> = Awaited<ReturnType<(typeof QUESTIONS)[Name]>>;

export interface Question {
  name: QuestionName;
  details: unknown[];
  regionDir: string;
  cacheFolder: string;
  /** Another process is indexing the cities, so this thread must not. */
  areCitiesComing: boolean;
}

/** `damage` says why the answer was given without the region. */
export type Reply = { answer: unknown; damage?: string } | 'needs cities';

class CitiesComing extends Error {}

let region: Region | null = null;
let loadedCities: Cities | undefined;

async function answerWith(used: Region | null, question: Question): Promise<unknown> {
  const cities = async (): Promise<Cities> => {
    if (!loadedCities && question.areCitiesComing) throw new CitiesComing();
    return (loadedCities ??= await Cities.load(question.cacheFolder));
  };
  const answer = QUESTIONS[question.name] as (
    knowledge: Knowledge,
    ...details: unknown[]
  ) => unknown;
  return answer({ region: used, cities }, ...question.details);
}

async function replyTo(question: Question, isRetry = false): Promise<Reply> {
  try {
    region = openRegion(question.regionDir, region);
    return { answer: await answerWith(region, question) };
  } catch (error) {
    if (!(error instanceof RegionError)) throw error;
    // A rebuild may have taken the files away since the region was opened.
    if (!isRetry) return replyTo(question, true);
    return { answer: await answerWith(null, question), damage: error.message };
  }
}

export default function reply(question: Question): Promise<Reply> {
  return replyTo(question).catch((error) => {
    if (error instanceof CitiesComing) return 'needs cities';
    throw error;
  });
}
