import { execFile, execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianFolders = (existsSync(DEBIAN) ? readdirSync(DEBIAN) : [])
  .sort((a, b) => Number(b) - Number(a))
  .map((version) => join(DEBIAN, version, 'bin'));

export const POSTGRES_BIN = [...debianFolders, ...(process.env.PATH ?? '').split(delimiter)].find(
  (folder) => existsSync(join(folder, 'initdb')),
);
export const NO_POSTGRES = "PostgreSQL's server programs (initdb, pg_ctl) are not installed.";

/** PostgreSQL refuses to run as root. */
export function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

/** Below the range of outgoing connections, so that it is still free after a restart. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    return freePort();
  }
}

/** A PostgreSQL server of the caller's own, to crash and freeze. It asks for passwords. */
export async function startCluster(serverOptions = '') {
  if (!POSTGRES_BIN) throw new Error(NO_POSTGRES);
  const bin = POSTGRES_BIN;
  const folder = mkdtempSync(join(tmpdir(), 'breakfast-cluster-'));
  const data = join(folder, 'data');
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const pidFile = join(data, 'postmaster.pid');
  let frozen: number[] = [];

  /** Runs one of PostgreSQL's programs, such as pg_dump, in the cluster's folder. */
  async function run(program: string, ...args: string[]) {
    const options = { cwd: folder, maxBuffer: Infinity, ...owner };
    return (await promisify(execFile)(join(bin, program), args, options)).stdout;
  }

  const control = (...args: string[]) => run('pg_ctl', '-D', data, '-l', 'log', ...args);
  const start = () =>
    control('-o', `-h 127.0.0.1 -p ${port} -k ${folder} ${serverOptions}`, 'start');
  const crash = () => control('-m', 'immediate', 'stop');

  /** Connections stay open and nothing answers, as when the network between is cut. */
  function freeze() {
    const postmaster = parseInt(readFileSync(pidFile, 'utf8'));
    process.kill(postmaster, 'SIGSTOP');
    const children = execFileSync('pgrep', ['-P', String(postmaster)], { encoding: 'utf8' });
    frozen = [...children.trim().split('\n').map(Number), postmaster];
    for (const pid of frozen) process.kill(pid, 'SIGSTOP');
  }

  function thaw() {
    for (const pid of frozen.splice(0)) process.kill(pid, 'SIGCONT');
  }

  async function remove() {
    thaw();
    if (existsSync(pidFile)) await crash();
    rmSync(folder, { recursive: true, force: true });
  }

  const password = `p${randomInt(2 ** 47)}`;
  await run(
    'initdb',
    '-D',
    data,
    '-U',
    'postgres',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
  );
  await start();
  // No superuser, like the service's role in the operator's guide.
  const createRole = `create role breakfast login createdb password '${password}'`;
  await run('psql', '-h', folder, '-p', String(port), '-U', 'postgres', '-c', createRole);
  const url = `postgres://breakfast:${password}@127.0.0.1:${port}/postgres`;
  return { url, run, start, crash, freeze, thaw, remove };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
