const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const root = path.dirname(require.resolve('../../../../package.json'));

// Freeing a worker's heap piece by piece can outlast Jest's wait, which it reports as a leak.
// This runs only once nothing is open, so a real leak is still reported.
if (process.send) process.once('beforeExit', () => process.exit());

/** Gives each test file the real routes on an empty in-memory database. */
module.exports = class StandInEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.watchTimers();
    this.server = spawn(
      process.execPath,
      ['--import', 'tsx', 'apps/server/test/support/stand-in.ts'],
      {
        cwd: root,
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    this.serverEnd = once(this.server, 'close');
    const lines = createInterface(this.server.stdout);
    const [url] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
    if (!url) throw new Error('The stand-in server did not start.');
    this.global.standIn = { url, fetch };
    this.global.process.env.no_proxy = '*';
  }

  /** The tests run in real time, so the app's timers are Node's own and would outlive the file. */
  watchTimers() {
    this.timers = [];
    const start = this.global.setTimeout;
    this.global.setTimeout = (...args) => {
      const timer = start(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  // Jest gives a worker half a second to end, so nothing of this file may be left by then.
  async teardown() {
    this.server?.stdin.end();
    await this.serverEnd;
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
