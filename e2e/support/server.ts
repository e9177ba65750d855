import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createBackstage } from './backstage';
import { runProgram, startProgram } from '../../apps/server/test/support/program';

/** What the server holds at the start. A city has its map and listings; a demo is `npm start`. */
export type World = 'empty' | 'montevideo' | 'bolzano' | 'demo' | 'bolzano-demo';

export const BOLZANO_EXTRACT =
  process.env.OSM_EXTRACTS && join(process.env.OSM_EXTRACTS, 'bolzano.osm.pbf');

function bolzanoExtract() {
  if (BOLZANO_EXTRACT) return BOLZANO_EXTRACT;
  throw new Error('Bolzano needs OSM_EXTRACTS. Skip the flow without BOLZANO_EXTRACT.');
}

async function buildCity(world: 'montevideo' | 'bolzano', dataDir: string) {
  const { buildRegion, MONTEVIDEO } = await import('@breakfast/region');
  const source = world === 'bolzano' ? bolzanoExtract() : MONTEVIDEO;
  await buildRegion({ source, directory: join(dataDir, 'region') });
  const { code, stderr } = await runProgram(['listings'], { DATA_DIR: dataDir });
  if (code !== 0) throw new Error(stderr);
}

export async function startServer(world: World, environment = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'breakfast-flow-'));
  if (world === 'montevideo' || world === 'bolzano') await buildCity(world, dataDir);
  const isDemo = world === 'demo' || world === 'bolzano-demo';
  const program = await startProgram({ ...environment, DATA_DIR: dataDir, HOST: '127.0.0.1' }, [
    isDemo ? 'demo' : 'serve',
    ...(world === 'bolzano-demo' ? ['--region', bolzanoExtract()] : []),
  ]);

  async function operator(sql: string) {
    const database = new Sqlite(join(dataDir, isDemo ? 'demo' : '', 'breakfast.db'), {
      timeout: 30_000,
    });
    try {
      const statement = database.prepare(sql);
      return statement.reader ? statement.all() : [statement.run()];
    } finally {
      database.close();
    }
  }

  return {
    backstage: createBackstage(program.url, operator),
    async stop() {
      await program.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
