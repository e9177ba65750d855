import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { Agent, get } from 'node:https';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { freePort } from '../support/cluster';
import { addCounter, PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { call, startProgram } from '../support/program';

const NGINX = ['nginx', '/usr/sbin/nginx'].find((path) => !spawnSync(path, ['-v']).error);
const CAN_RUN = NGINX && process.platform === 'linux' && !spawnSync('openssl', ['version']).error;
if (!CAN_RUN) console.warn('Skipped the test of the proxy: it needs Linux, nginx and openssl.');

const OPEN_APPS = 1500;

const fromRoot = (path: string) =>
  readFileSync(new URL(`../../../../${path}`, import.meta.url), 'utf8');

/** Debian's main file and our site, in a folder and on loopback, after the guide's own command. */
async function startNginx(folder: string, upstream: string) {
  const port = await freePort();
  const site = fromRoot('deploy/nginx.conf')
    .replace('127.0.0.1:3000', upstream)
    .replace(/listen \[::\].*/g, '')
    .replace('listen 80', `listen unix:${folder}/plain`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/letsencrypt\/live\/[^/]+|\/var\/log\/nginx/g, folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${folder}/${use};`,
  );
  const main = join(folder, 'nginx.conf');
  const lines = [
    'worker_processes 1;',
    `pid ${folder}/pid;`,
    'daemon off;',
    'events { worker_connections 768; }',
  ];
  writeFileSync(main, [...lines, 'http {', 'access_log off;', ...temporary, site, '}'].join('\n'));
  const lift = /^sed -i .* (?=\/etc\/nginx\/nginx\.conf$)/m.exec(fromRoot('docs/operating.md'))![0];
  // A sandbox may not grant all that the guide asks for.
  execFileSync('sh', ['-c', lift.replace('65536', '4096') + main]);
  const certificate =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `${certificate} -out fullchain.pem -keyout privkey.pem`.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  });

  // systemd starts it with this limit on open files.
  const nginx = spawn('sh', [
    '-c',
    `ulimit -S -n 1024; exec ${NGINX} -e ${folder}/errors -c ${main}`,
  ]);
  const closed = once(nginx, 'close');
  onTestFinished(async () => void (nginx.kill() && (await closed)));
  return { port, ca: readFileSync(join(folder, 'fullchain.pem')) };
}

test.skipIf(!CAN_RUN)(
  'one nginx worker, set up by the guide, holds 1,500 open apps and logs no query',
  async () => {
    const { environment, remove } = await scratchStorage('');
    onTestFinished(remove);
    const database = await openDatabase(readSettings(environment));
    onTestFinished(() => database.close());
    const server = await startProgram(environment);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const { port, ca } = await startNginx(environment.DATA_DIR, new URL(server.url).host);
    const { friend, award } = await addCounter(database);

    const agent = new Agent({ ca });
    onTestFinished(() => agent.destroy());
    function ask(path: string) {
      const headers = { authorization: `Bearer ${friend.token}` };
      const request = get({ host: '127.0.0.1', port, path, agent, headers });
      const status = once(request, 'response').then(
        ([answer]) => answer.resume().statusCode,
        () => 0,
      );
      return { sent: once(request, 'finish').catch(() => {}), status };
    }
    await expect.poll(() => ask('/health').status, PATIENTLY).toBe(200);

    const { cursor } = (await call(`${server.url}/push`, friend.token)).body;
    const polls = [];
    while (polls.length < OPEN_APPS) {
      const batch = Array.from({ length: 50 }, () => ask(`/push?cursor=${cursor}`));
      polls.push(...batch);
      await Promise.all(batch.map(({ sent }) => sent));
    }
    expect(await ask('/wallet').status).toBe(200);
    expect((await award(server.url)).status).toBe(201);
    expect(new Set(await Promise.all(polls.map(({ status }) => status)))).toEqual(new Set([200]));
    const log = readFileSync(join(environment.DATA_DIR, 'breakfast.log'), 'utf8');
    expect(log).toContain(' GET /push 200 ');
    expect(log).not.toContain(cursor);
  },
);
