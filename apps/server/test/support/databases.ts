import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../../src/random';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database too when given a server's address. */
export async function scratchStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = mkdtempSync(join(tmpdir(), 'breakfast-'));
  const name = `breakfast_${newId()}`;
  let databaseUrl = '';
  if (serverUrl) {
    await administer(serverUrl, `create database ${name}`);
    databaseUrl = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return {
    environment: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
    async remove() {
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
