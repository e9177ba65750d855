import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { createBackstage } from './backstage';
import { markAsService } from '../../apps/server/src/db/migrations/guards/service-mark';
import { scratchStorage } from '../../apps/server/test/support/databases';
import { runProgram, startProgram } from '../../apps/server/test/support/program';

/** What the server holds at the start. A city has its map and listings; a demo is `npm start`. */
export type World = 'empty' | 'montevideo' | 'bolzano' | 'demo' | 'bolzano-demo';

export const BOLZANO_EXTRACT =
  process.env.OSM_EXTRACTS && join(process.env.OSM_EXTRACTS, 'bolzano.osm.pbf');

function bolzanoExtract() {
  if (BOLZANO_EXTRACT) return BOLZANO_EXTRACT;
  throw new Error('Bolzano needs OSM_EXTRACTS. Skip the flow without BOLZANO_EXTRACT.');
}

async function buildCity(world: 'montevideo' | 'bolzano', storage: { DATA_DIR: string }) {
  const { buildRegion, MONTEVIDEO } = await import('@breakfast/region');
  const source = world === 'bolzano' ? bolzanoExtract() : MONTEVIDEO;
  await buildRegion({ source, directory: join(storage.DATA_DIR, 'region') });
  const { code, stderr } = await runProgram(['listings'], storage);
  if (code !== 0) throw new Error(stderr);
}

/** On SQLite, unless it is given a PostgreSQL server. The demo always keeps its own file. */
export async function startServer(world: World, environment = {}, postgresUrl = '') {
  const isDemo = world === 'demo' || world === 'bolzano-demo';
  const storage = await scratchStorage(isDemo ? '' : postgresUrl);
  const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = storage.environment;
  if (world === 'montevideo' || world === 'bolzano') await buildCity(world, storage.environment);
  const program = await startProgram(
    { ...environment, ...storage.environment, HOST: '127.0.0.1' },
    [
      isDemo ? 'demo' : 'serve',
      ...(world === 'bolzano-demo' ? ['--region', bolzanoExtract()] : []),
    ],
  );

  async function operator(sql: string) {
    if (databaseUrl) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      return (await client.query(sql).finally(() => client.end())).rows;
    }
    const database = new Sqlite(join(dataDir, isDemo ? 'demo' : '', 'breakfast.db'), {
      timeout: 30_000,
    });
    try {
      // The flows also stage what the console may not, such as a rating without its reviews.
      const statement = markAsService(database).prepare(sql);
      return statement.reader ? statement.all() : [statement.run()];
    } finally {
      database.close();
    }
  }

  return {
    backstage: createBackstage(program.url, operator),
    async stop() {
      await program.stop();
      await storage.remove();
    },
  };
}
