// The table of cities takes seconds to build, so it is kept in a folder. Losing it costs only that time.
import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { buildCityTable, TABLE_FORMAT, type CityTable } from './city-table';
import { cityListFile } from './geonames';

const TABLE_FILE = /^cities-\d+-\d+\.bin/;

function fileName(): string {
  return `cities-${TABLE_FORMAT}-${statSync(cityListFile()).size}.bin`;
}

export function areCitiesIndexed(folder: string): boolean {
  return existsSync(join(folder, fileName()));
}

async function keep(folder: string, table: CityTable): Promise<void> {
  const name = fileName();
  const draft = join(folder, `${name}.${randomUUID()}`);
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(draft, serialize(table), { flush: true });
    await rename(draft, join(folder, name));
  } finally {
    await rm(draft, { force: true });
  }
  // Those of earlier releases. A draft of this one may be another process's.
  for (const other of await readdir(folder)) {
    const isStale = TABLE_FILE.test(other) && !other.startsWith(name);
    if (isStale) await rm(join(folder, other), { force: true });
  }
}

export async function loadCityTable(folder: string): Promise<CityTable> {
  try {
    return deserialize(await readFile(join(folder, fileName()))) as CityTable;
  } catch {
    const table = await buildCityTable();
    await keep(folder, table).catch((error: Error) =>
      process.emitWarning(`The city index was not kept: ${error.message}`),
    );
    return table;
  }
}
