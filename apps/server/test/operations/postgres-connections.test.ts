import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import {
  clusterOwner,
  freePort,
  POSTGRES_BIN,
  startCluster,
  type Cluster,
} from '../support/cluster';
import { addCounter, PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { call, runProgram, startProgram } from '../support/program';

const isInstalled = (program: string, flag: string) => !spawnSync(program, [flag]).error;
const PGBOUNCER = ['pgbouncer', '/usr/sbin/pgbouncer'].find((path) => isInstalled(path, '-V'));
const CAN_RUN = POSTGRES_BIN && isInstalled('openssl', 'version');
if (!CAN_RUN || !PGBOUNCER)
  console.warn('Skipped tests of connecting: they need initdb, openssl and pgbouncer.');

describe.skipIf(!CAN_RUN)('PostgreSQL', () => {
  let folder: string;
  let cluster: Cluster;

  /** Gives the certificate's path. Its key lies beside it. */
  function certify(name: string, ...options: string[]) {
    const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -out ${name}.pem -keyout ${name}.key`;
    const how = { cwd: folder, stdio: 'pipe', ...clusterOwner() } as const;
    execFileSync('openssl', [...request.split(' '), ...options], how);
    return join(folder, `${name}.pem`);
  }

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'breakfast-connections-'));
    const owner = clusterOwner();
    if (owner) chownSync(folder, owner.uid, owner.gid);
    certify('ca');
    const signed = '-CA ca.pem -CAkey ca.key -addext subjectAltName=IP:127.0.0.1';
    const certificate = certify('db', ...signed.split(' '));
    cluster = await startCluster(
      `-c ssl=on -c ssl_cert_file=${certificate} -c ssl_key_file=${join(folder, 'db.key')}`,
    );
  });
  afterAll(async () => {
    await cluster?.remove();
    rmSync(folder, { recursive: true, force: true });
  });

  async function storage() {
    const { environment, remove } = await scratchStorage(cluster.url);
    onTestFinished(remove);
    return environment;
  }

  test('a private certificate is verified, and the error says how to trust it', async () => {
    const environment = await storage();
    const withQuery = (query: string) => ({
      ...environment,
      DATABASE_URL: `${environment.DATABASE_URL}?sslmode=require${query}`,
    });
    for (const query of ['', `&sslrootcert=${certify('stranger')}`]) {
      expect(await runProgram(['serve'], withQuery(query))).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^Cannot open .*certificate.*sslrootcert=.*\n$/),
      });
    }
    await expect(openDatabase(readSettings(withQuery('&sslrootcert=/no/ca.pem')))).rejects.toThrow(
      /^Cannot open .*\/no\/ca\.pem/,
    );

    const database = await openDatabase(readSettings(withQuery(`&sslrootcert=${folder}/ca.pem`)));
    onTestFinished(() => database.close());
    const query = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()';
    expect((await database.read.raw.query(query, [])).rows).toEqual([{ ssl: true }]);
  });

  test.skipIf(!PGBOUNCER)('two nodes work behind PgBouncer in session mode', async () => {
    const environment = await storage();
    const url = new URL(environment.DATABASE_URL);
    const port = await freePort();
    writeFileSync(join(folder, 'users'), `"${url.username}" "${url.password}"\n`);
    const settings = [
      `[databases]\n* = host=127.0.0.1 port=${url.port}`,
      `[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =`,
      'pool_mode = session\ndefault_pool_size = 63\nauth_type = scram-sha-256\nauth_file = users\n',
    ];
    writeFileSync(join(folder, 'pgbouncer.ini'), settings.join('\n'));
    const pooler = spawn(PGBOUNCER!, ['pgbouncer.ini'], { cwd: folder, ...clusterOwner() });
    onTestFinished(async () => void (pooler.kill('SIGKILL') && (await once(pooler, 'close'))));
    let poolerLog = '';
    pooler.stderr.on('data', (chunk) => (poolerLog += chunk));
    await expect.poll(() => poolerLog, PATIENTLY).toContain('process up');

    const pooled = { ...environment, DATABASE_URL: Object.assign(url, { port }).href };
    const [first, second] = await Promise.all([startProgram(pooled), startProgram(pooled)]);
    onTestFinished(async () => void (await Promise.all([first.stop(), second.stop()])));
    const database = await openDatabase(readSettings(pooled), { withDeadlines: true });
    onTestFinished(() => database.close());

    const { friend, award } = await addCounter(database);
    const { cursor } = (await call(`${first.url}/push`, friend.token)).body;
    const poll = call(`${first.url}/push?cursor=${cursor}`, friend.token);
    expect((await award(second.url)).status).toBe(201);
    expect((await poll).body.events).toMatchObject([{ transaction: { amount: 5 } }]);
    const timeouts =
      "select current_setting('lock_timeout') as lock, current_setting('statement_timeout') as statement";
    expect((await database.read.raw.query(timeouts, [])).rows).toEqual([
      { lock: '3s', statement: '7s' },
    ]);
  });
});
