// Installs the package as an operator would, in empty folders, and runs it.
// The tarball is of the working tree, and the git install is of the last commit.
import assert from 'node:assert/strict';
import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../apps/server/src/demo/cast';
import { WEB_APP_DIR } from '../apps/server/src/settings';
import { call, startCommand } from '../apps/server/test/support/program';

const PHONE_TOOLCHAIN = /^(@?expo|@?react|metro|babel|hermes|typescript|tsx|esbuild)/;

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'breakfast-package-'));

// As in an operator's shell: without what `npm run` adds, and without a database of this machine.
const shell = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|command|config_(local_)?prefix)|INIT_CWD|DATA)/.test(name),
  ),
);

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();
}

async function tryDemo(url: string): Promise<void> {
  const page = await (await fetch(`${url}/app/`)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert((await fetch(`${url}${script}`)).ok, 'The browser app has no script.');

  const credentials = { email: DEMO_SIGN_INS.customer.email, password: DEMO_PASSWORD };
  const { token } = (await call(`${url}/auth/session`, '', 'POST', credentials)).body;
  const { lat, lon } = (await call(`${url}/region`, token)).body;
  const { venues } = (await call(`${url}/venues?lat=${lat}&lon=${lon}`, token)).body;
  assert(venues.length > 1, 'The demo has no venues.');
  const [from, to] = venues.map(
    (venue: { lat: number; lon: number }) => `${venue.lat},${venue.lon}`,
  );
  for (const path of ['/wallet', '/geocode?q=Firenze', `/route?from=${from}&to=${to}`]) {
    assert.equal((await call(url + path, token)).status, 200, path);
  }
}

async function tryService(url: string): Promise<void> {
  // Free to take, since the real service has no demo accounts.
  const credentials = { email: DEMO_SIGN_INS.customer.email, password: 'a long password' };
  assert.equal((await call(`${url}/auth/accounts`, '', 'POST', credentials)).status, 201);
}

async function installAndRun(source: string, nodePrefix?: string): Promise<void> {
  const cwd = mkdtempSync(join(scratch, 'operator-'));
  const env = {
    ...shell,
    PORT: '0',
    PATH: [nodePrefix ? join(nodePrefix, 'bin') : dirname(process.execPath), shell.PATH].join(
      delimiter,
    ),
    // SQLite compiles several times faster, and its speed is not what is checked here.
    CFLAGS: '-O0',
    CXXFLAGS: '-O0',
    // Native modules compile against the headers of the Node.js that will load them.
    ...(nodePrefix && { npm_config_nodedir: nodePrefix }),
  };
  const run = async (command: string, ...args: string[]): Promise<string> =>
    (await promisify(execFile)(command, args, { cwd, env })).stdout.trim();
  const title = `${source} on Node.js ${await run('node', '--version')}`;
  console.log(`Installing ${title}`);
  writeFileSync(join(cwd, 'package.json'), '{}');
  await run('npm', 'install', source);

  const modules = join(cwd, 'node_modules');
  assert.deepEqual(
    readdirSync(modules).filter((name) => PHONE_TOOLCHAIN.test(name)),
    [],
  );
  const webApp = join(modules, 'breakfast-bar-finder/apps/mobile/dist');
  if (source.endsWith('.tgz')) assert.deepEqual(filesIn(webApp), filesIn(WEB_APP_DIR));

  const program = join(modules, '.bin/breakfast-bar-finder');
  for (const [subcommand, tryOut] of [
    ['demo', tryDemo],
    ['serve', tryService],
  ] as const) {
    const server = await startCommand(program, [subcommand], { cwd, env });
    await tryOut(server.url).finally(server.stop);
    assert.equal((await server.stop()).code, 0, `${subcommand} did not stop cleanly.`);
  }
  await run(program, 'ledger:check');
  await run(program, 'backup', 'copy');
  assert(existsSync(join(cwd, 'copy/breakfast.db')));
  console.log(`demo, serve, ledger:check and backup work from ${title}`);
}

function installNode24(): string | undefined {
  if (spawnSync('micromamba', ['--version']).error) return undefined;
  const prefix = join(scratch, 'node24');
  const create = [
    'create',
    '-qy',
    '-p',
    prefix,
    '--override-channels',
    '-c',
    'conda-forge',
    'nodejs=24',
  ];
  execFileSync('micromamba', create, { stdio: ['ignore', 'ignore', 'inherit'] });
  return prefix;
}

try {
  const packed = join(scratch, 'packed');
  mkdirSync(packed);
  execFileSync('npm', ['pack', '--silent', '--pack-destination', packed], {
    cwd: root,
    env: shell,
    stdio: 'inherit',
  });
  const tarball = join(packed, readdirSync(packed).join());

  const node24 = installNode24();
  if (!node24) console.log('Skipped Node.js 24, for want of micromamba.');
  // An install compiles SQLite, so the two sources and the two versions share two installs.
  const installs = [
    installAndRun(`git+${pathToFileURL(root).href.replace(/\/$/, '')}`),
    installAndRun(tarball, node24),
  ];
  // Both end before their folders are removed, also when one fails.
  await Promise.allSettled(installs);
  await Promise.all(installs);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
