import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@breakfast/contract';
import { amountsOf, setCounter } from './support/counter';
import { test as base, button, expect } from './support/fixtures';
import { startServer } from './support/server';
import { expectBalance, screenWithCode, shown } from './support/wallet';

const test = base.extend<object, { serverClock: { file: string; setAhead(ms: number): void } }>({
  serverClock: [
    async ({ world }, use) => {
      const folder = mkdtempSync(join(tmpdir(), `breakfast-clock-${world}-`));
      const file = join(folder, 'ahead');
      function setAhead(ms: number) {
        writeFileSync(`${file}.next`, String(ms));
        renameSync(`${file}.next`, file);
      }
      setAhead(0);
      await use({ file, setAhead });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  backstage: [
    async ({ world, serverClock }, use) => {
      const server = await startServer(world, {
        CLOCK_FILE: serverClock.file,
        NODE_OPTIONS: `--import=${new URL('support/shifted-clock.js', import.meta.url)}`,
      });
      await use(server.backstage);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

test('acceptance check 9: a code left for 30 minutes expires and is refunded', async ({
  openApp,
  backstage,
  serverClock,
}) => {
  // The phone's clock is two hours slow throughout.
  const start = 120 * MINUTE_MS;
  serverClock.setAhead(start);
  const { owner, alba } = await setCounter(backstage, 20);
  const phone = await openApp(`/venue/${owner.venueId}/rewards`, { as: alba });
  await button(phone, /^Cornetto/).click();
  await button(phone, 'Redeem for 10 points').click();
  await expect(phone.getByRole('timer')).toHaveText(/^(30:00|29:\d\d) left$/);
  const screen = await screenWithCode(phone);

  serverClock.setAhead(start + 25 * MINUTE_MS);
  await phone.reload();
  await expect(phone.getByRole('timer')).toHaveText(/^[1-4]:\d\d left$/);
  expect(await amountsOf(alba)).toEqual([20, -10]);

  serverClock.setAhead(start + 30 * MINUTE_MS);
  await expect(phone.getByRole('heading', { name: 'Expired' })).toBeVisible({ timeout: 90_000 });
  await button(phone, 'Done').click();
  await expectBalance(phone, 20);
  await expect(shown(phone, 'Unused code refunded')).toBeVisible();

  const till = await openApp('/scan', { as: owner, cameraSees: screen });
  await expect(till.getByRole('alert')).toContainText('This code expired on');
  await expect(button(till, 'Confirm')).toBeHidden();
  expect(await amountsOf(alba)).toEqual([20, -10, 10]);
});
