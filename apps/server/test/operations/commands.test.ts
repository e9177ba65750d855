import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/commands/backup';
import { checkLedger } from '../../src/commands/ledger-check';
import { printRecoveryCode } from '../../src/commands/recovery-code';
import { serve } from '../../src/commands/serve';
import { withDatabase } from '../../src/commands/with-database';
import { sqliteFile } from '../../src/db/open';
import { OperatorError } from '../../src/operator-error';
import { readSettings, type Settings } from '../../src/settings';
import { addCounter } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { withInstallation } from '../support/installation';
import { call, runProgram, startCommand, startProgram } from '../support/program';

async function storage() {
  const { environment, remove } = await scratchStorage('');
  onTestFinished(remove);
  const settings = readSettings(environment);
  const counter = await withDatabase(settings, addCounter);
  return { environment, settings, counter, file: sqliteFile(settings.dataDir) };
}

async function expectOneLine(command: Promise<unknown>, words: string) {
  const error = (await command.catch((thrown) => thrown)) as Error;
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message.split('\n')).toEqual([expect.stringContaining(words)]);
}

const recoveryCode = (settings: Settings) => printRecoveryCode(settings, 'a@example.com');
const backup = (settings: Settings) => backUp(settings, join(settings.dataDir, 'copy'));

test('--help explains each subcommand and the settings', async () => {
  const { code, stdout } = await runProgram(['--help'], {});
  expect(code).toBe(0);
  for (const name of 'demo serve region listings ledger:check backup move-to-postgres recovery-code DATA_DIR'.split(
    ' ',
  )) {
    expect(stdout).toMatch(new RegExp(`^  ${name} .*\\w+ \\w+ \\w+`, 'm'));
  }
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://host/db'],
  ['DATABASE_URL', 'postgres://user:se#cret@host/db'],
  ['TRUST_PROXY', 'everyone'],
  ['RATE_LIMITS', 'no'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be .*\\.$`));
});

test('a taken port gets one line and exit code 1', async () => {
  const { environment } = await storage();
  const other = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const PORT = String((other.address() as AddressInfo).port);
  expect(await runProgram(['serve'], { ...environment, PORT })).toMatchObject({
    code: 1,
    stderr: `Port ${PORT} on 127.0.0.1 is taken. Stop what uses it, or set PORT.\n`,
  });
});

test.each([checkLedger, backup, recoveryCode])(
  'a mistyped DATA_DIR is told, and not created: %o',
  async (command) => {
    const DATA_DIR = join((await storage()).settings.dataDir, 'mistyped');
    await expectOneLine(command(readSettings({ DATA_DIR })), 'There is no database');
    expect(existsSync(DATA_DIR)).toBe(false);
  },
);

test('a DATA_DIR that cannot be made gets one line', async () => {
  await expectOneLine(
    serve(readSettings({ DATA_DIR: join((await storage()).file, 'data') })),
    'Cannot open',
  );
});

test.each([
  ['is no database', 0, 'not a database'],
  ['is damaged at its end', -65_536, 'malformed'],
])('a file that %s gets one line, and is left alone', async (_name, from, words) => {
  const { environment, settings, file } = await storage();
  const damaged = readFileSync(file);
  damaged.subarray(from).fill('x');
  writeFileSync(file, damaged);
  const { code, stderr } = await runProgram(['serve'], environment);
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
  await expectOneLine(backup(settings), words);
  expect(readdirSync(join(settings.dataDir, 'copy'))).toEqual([]);
  expect(readFileSync(file).equals(damaged)).toBe(true);
});

test.each([
  [999, [serve, checkLedger, recoveryCode], 'newer version'],
  [1, [checkLedger, recoveryCode], 'earlier release'],
])(
  'a database in format %i is refused untouched, and can be backed up',
  async (version, commands, words) => {
    const { settings, file } = await storage();
    new Sqlite(file).exec(`update schema_version set version = ${version}`).close();
    const before = readFileSync(file);
    for (const command of commands) await expectOneLine(command(settings), words);
    await backup(settings);
    expect(readFileSync(file).equals(before)).toBe(true);
  },
);

test('backup refuses PostgreSQL and names pg_dump', async () => {
  await expectOneLine(backup(readSettings({ DATABASE_URL: 'postgres://localhost/db' })), 'pg_dump');
});

test('recovery-code lets someone back in', async () => {
  const { environment, counter } = await storage();
  const { email } = counter.customer;
  const { stdout } = await runProgram(['recovery-code', ` ${email.toUpperCase()}`], environment);
  const recovery = { email, recoveryCode: stdout, password: 'a new password' };
  const answer = await withInstallation(environment, ({ ask }) =>
    ask('', 'POST /auth/recovery', recovery),
  );
  expect(answer.status).toBe(200);
});

test('with no region, the cities are indexed before anyone searches', async () => {
  const { environment, settings, counter } = await storage();
  const cache = join(settings.dataDir, 'cache');
  mkdirSync(cache);
  writeFileSync(join(cache, 'cities-2-32405572.bin'), "an earlier release's");
  const server = await startProgram(environment);
  onTestFinished(async () => void (await server.stop()));
  await expect
    .poll(() => readdirSync(cache), { timeout: 60_000 })
    .toEqual([expect.stringMatching(/^cities-(?!2-).*\.bin$/)]);
  const { body } = await call(`${server.url}/geocode?q=forli`, counter.customer.token);
  expect(body.label).toBe('Forlì, Emilia-Romagna, Italy');
});

test.skipIf(!existsSync('/dev/full'))('a log on a full disk does not end the service', async () => {
  const { environment } = await storage();
  // The address goes to the test, and the log to a device that is always full.
  const script = `
    import { writeSync } from 'node:fs';
    import { serve } from './apps/server/src/commands/serve.ts';
    import { readSettings } from './apps/server/src/settings.ts';
    await serve(readSettings(process.env), (address) => writeSync(3, address + '\\n'));`;
  const server = await startCommand(
    'sh',
    [
      '-c',
      'exec "$0" --import tsx --input-type=module -e "$1" 3>&1 >/dev/full',
      process.execPath,
      script,
    ],
    { env: { ...process.env, ...environment, PORT: '0' } },
  );
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  for (let request = 0; request < 5; request++)
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});
