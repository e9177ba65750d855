import { readFileSync } from 'node:fs';
import { foldText } from '@breakfast/contract';
import type { ISO31662Entry } from 'iso-3166';
import { append } from '../arrays';
import { dataFile, type DataName } from '../data-files';
import type { City } from './geonames';

/** By GeoNames' code: `IT.16` is a state and `IT.16.FI` a province. */
export interface Divisions {
  /** Mostly in English. */
  names: Map<string, string>;
  /** As ISO 3166-2 has them, the usual one first. Under `IT` are all of the country's. */
  localNames: Map<string, string[]>;
}

interface Division {
  code: string;
  name: string;
}

const LEAST_LIKENESS = 0.2;

export function divisionCodesOf(city: City): [province: string, state: string] {
  const state = `${city.country}.${city.stateCode}`;
  return [`${state}.${city.provinceCode}`, state];
}

function readList(file: DataName): Division[] {
  return JSON.parse(readFileSync(dataFile(file), 'utf8')) as Division[];
}

/** As in "Bolzano, Bozen" or "Catalunya [Cataluña]". */
function namesOf({ name }: ISO31662Entry): string[] {
  return name.split(/\s*[,[\]]\s*/).filter((part) => part !== '');
}

function letterPairsOf(name: string): Set<string> {
  const text = ` ${foldText(name)} `;
  return new Set(Array.from({ length: text.length - 1 }, (_, at) => text.slice(at, at + 2)));
}

function likeness(one: Set<string>, other: Set<string>): number {
  return (2 * [...one].filter((pair) => other.has(pair)).length) / (one.size + other.size);
}

/**
 * The two lists share no code for states. So the most alike names are paired first, which leaves
 * Bayern to Bavaria. A name that resembles none stays unpaired.
 */
function pairStates(states: Division[], entries: ISO31662Entry[]): Map<string, ISO31662Entry> {
  const spellings = entries.flatMap((entry) =>
    namesOf(entry).map((name) => ({ entry, pairs: letterPairsOf(name) })),
  );
  const offers = states.flatMap(({ code, name }) => {
    const own = letterPairsOf(name);
    return spellings
      .map(({ entry, pairs }) => ({ code, entry, score: likeness(own, pairs) }))
      .filter(({ score }) => score >= LEAST_LIKENESS);
  });
  const paired = new Map<string, ISO31662Entry>();
  const taken = new Set<ISO31662Entry>();
  for (const { code, entry } of offers.sort((a, b) => b.score - a.score)) {
    if (paired.has(code) || taken.has(entry)) continue;
    paired.set(code, entry);
    taken.add(entry);
  }
  return paired;
}

export async function readDivisions(): Promise<Divisions> {
  const { iso31662 } = await import('iso-3166');
  const [states, provinces] = [readList('states.json'), readList('provinces.json')];
  const localNames = new Map<string, string[]>();
  const byCountry = new Map<string, ISO31662Entry[]>();
  for (const entry of iso31662) append(byCountry, entry.code.slice(0, 2), entry);

  for (const [country, entries] of byCountry) {
    localNames.set(country, entries.flatMap(namesOf));
    const paired = pairStates(
      states.filter(({ code }) => code.startsWith(country)),
      entries.filter(({ parent }) => parent === country),
    );
    // Where the code is letters, it is what people write: Campinas SP, Cairns QLD.
    for (const [code, entry] of paired) {
      localNames.set(code, [...namesOf(entry), ...(entry.code.match(/(?<=-)[A-Z]+$/) ?? [])]);
    }
  }
  // Provinces have the same code in both lists, where ISO has them at all.
  const isoProvinces = new Map(
    iso31662.filter(({ parent }) => parent.includes('-')).map((entry) => [entry.code, entry]),
  );
  for (const { code } of provinces) {
    const entry = isoProvinces.get(code.replace(/\..*\./, '-'));
    if (entry) localNames.set(code, namesOf(entry));
  }
  const names = new Map([...states, ...provinces].map(({ code, name }) => [code, name]));
  return { names, localNames };
}
