import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { withDatabase } from '../../src/commands/with-database';
import { sqliteFile } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { addAccount } from '../support/fixtures';
import { call, startProgram } from '../support/program';
import { refusal } from '../support/service';

const CANNOT_PRELOAD = process.platform !== 'linux' || spawnSync('gcc', ['--version']).error;
if (CANNOT_PRELOAD) console.warn('Skipped the tests of a slow disk: they need Linux and gcc.');

/** A disk whose syncs wait while the file `hold` exists, and fail while `fail` does. It notes whose they are. */
const diskSource = (folder: string) => `
  #define _GNU_SOURCE
  #include <errno.h>
  #include <stdio.h>
  #include <sys/syscall.h>
  #include <unistd.h>
  int fsync(int file) {
    FILE *notes = fopen("${folder}/syncs", "a");
    fputs(syscall(SYS_gettid) == getpid() ? "main\\n" : "other\\n", notes);
    fclose(notes);
    for (int ms = 0; ms < 20000 && access("${folder}/hold", F_OK) == 0; ms++) usleep(1000);
    if (access("${folder}/fail", F_OK) == 0) { errno = EIO; return -1; }
    return syscall(SYS_fsync, file);
  }
  int fdatasync(int file) { return fsync(file); }
`;

describe.skipIf(CANNOT_PRELOAD)('on a disk that the test controls', async () => {
  const { environment, remove } = await scratchStorage('');
  const path = (name: string) => join(environment.DATA_DIR, name);
  const syncs = () => (existsSync(path('syncs')) ? readFileSync(path('syncs'), 'utf8') : '');
  const { token } = await withDatabase(readSettings(environment), (db) => addAccount(db, 'Before'));
  let server: Awaited<ReturnType<typeof startProgram>>;
  const rename = (displayName: string) => call(`${server.url}/me`, token, 'PUT', { displayName });
  const name = async () => (await call(`${server.url}/me`, token)).body.displayName;

  beforeAll(async () => {
    const input = diskSource(environment.DATA_DIR);
    execFileSync('gcc', ['-shared', '-fPIC', '-x', 'c', '-o', path('disk.so'), '-'], { input });
    server = await startProgram({
      ...environment,
      LD_PRELOAD: path('disk.so'),
      RATE_LIMITS: 'off',
    });
    await rename('Before');
  });
  afterAll(() => server.stop('SIGKILL').then(remove));

  test('a write is neither answered nor shown before it is on disk, and reads go on meanwhile', async () => {
    writeFileSync(path('hold'), '');
    rmSync(path('syncs'));
    let isAnswered = false;
    const write = rename('After').finally(() => (isAnswered = true));
    await expect.poll(syncs, PATIENTLY).not.toBe('');
    expect([await name(), await name(), isAnswered]).toEqual(['Before', 'Before', false]);
    rmSync(path('hold'));
    expect((await write).status).toBe(200);
    expect(await name()).toBe('After');
  });

  test('the request thread never syncs, not for a checkpoint either', async () => {
    rmSync(path('syncs'));
    await rename('Checkpointed');
    const isFoldedIn = () =>
      readFileSync(sqliteFile(environment.DATA_DIR)).includes('Checkpointed');
    await expect.poll(isFoldedIn, PATIENTLY).toBe(true);
    await rename('Afterwards');
    expect(statSync(`${sqliteFile(environment.DATA_DIR)}-wal`).size).toBeLessThan(50_000);
    expect(new Set(syncs().trim().split('\n'))).toEqual(new Set(['other']));
  });

  test('after a sync has failed, the node answers no write and says that it is unwell', async () => {
    writeFileSync(path('fail'), '');
    expect(await rename('Unsure')).toMatchObject(refusal(503, 'unavailable'));
    rmSync(path('fail'));
    expect(await rename('Refused')).toMatchObject(refusal(503, 'unavailable'));
    expect(await call(`${server.url}/health`, '')).toMatchObject(refusal(503, 'unavailable'));
    expect(await name()).not.toBe('Refused');
  });
});
