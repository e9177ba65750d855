import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../../../..', import.meta.url));

const PROGRAM = 'apps/server/src/main.ts';

type Environment = Record<string, string>;

type Command = [program: string, args: string[], options: SpawnOptionsWithoutStdio];

function fromSources(args: string[], environment: Environment): Command {
  const env = { ...process.env, DATABASE_URL: '', PORT: '0', ...environment };
  return [process.execPath, ['scripts/run.js', ...args], { cwd: root, env }];
}

function launch(...command: Command) {
  const child = spawn(...command);
  const output = { stdout: '', stderr: '' };
  // A server under load logs without end, so only the beginning is kept.
  child.stdout.on('data', (chunk) => output.stdout.length < 100_000 && (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exited = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...output,
  }));
  return { child, exited };
}

/** Runs a subcommand to its end. */
export function runProgram(args: string[], environment: Environment) {
  return launch(...fromSources([PROGRAM, ...args], environment)).exited;
}

/** A server indexes the world's cities as it starts, unless it finds them indexed. Once is enough. */
function shareCityIndex(dataDir: string | undefined) {
  if (!dataDir || !existsSync(dataDir) || existsSync(join(dataDir, 'cache'))) return;
  const shared = join(root, 'node_modules/.cache/cities');
  mkdirSync(shared, { recursive: true });
  symlinkSync(shared, join(dataDir, 'cache'), 'junction');
}

/** Starts `serve` or `demo` in a process of its own, and waits for its address. */
export function startProgram(environment: Environment, args = ['serve']) {
  if (args[0] === 'serve') shareCityIndex(environment.DATA_DIR);
  return startScript([PROGRAM, ...args], environment);
}

export function startScript(args: string[], environment: Environment) {
  return startCommand(...fromSources(args, environment));
}

export async function startCommand(...command: Command) {
  const { child, exited } = launch(...command);
  const url = await new Promise<string>((resolve, reject) => {
    const lines = createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
      if (!address) return;
      lines.close();
      child.stdout.resume();
      resolve(address);
    });
    void exited.then(({ stderr }) => reject(new Error(`The program ended early: ${stderr}`)));
  });
  return {
    url,
    pid: child.pid!,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Calls a running server as the holder of a token. */
export async function call(
  url: string,
  token: string,
  method = 'GET',
  body?: object,
  headers?: Environment,
) {
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}
