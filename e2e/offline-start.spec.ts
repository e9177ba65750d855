import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { setCounter } from './support/counter';
import { button, expect, test } from './support/fixtures';
import { contextOptions } from './support/phone';

const ANCONA = { lat: 43.6158, lon: 13.5189 };

/** Stands before the server, so that a flow can stop it or have it serve another release. */
async function startFront(target: string) {
  const front = { url: '', edit: (_path: string, text: string) => text, stop: () => {} };
  const server = createServer(async ({ url = '', method, headers }, response) => {
    if (method !== 'GET' || url.startsWith('/push')) return response.writeHead(503).end();
    const { authorization = '' } = headers;
    const answer = await fetch(target + url, { headers: authorization ? { authorization } : {} });
    const type = answer.headers.get('content-type') ?? '';
    const body = /html|javascript/.test(type)
      ? front.edit(url, await answer.text())
      : Buffer.from(await answer.arrayBuffer());
    response.writeHead(answer.status, { 'content-type': type, 'cache-control': 'no-store' });
    response.end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  front.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  front.stop = () => server.close().closeAllConnections();
  return front;
}

function untilKept(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

function keptPaths(page: Page) {
  return page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('after one visit, My Code, the Wallet, an open code and the list open with no server', async ({
  backstage,
  browser,
}) => {
  await backstage.merchant({ name: 'Bar del Porto', ...ANCONA });
  const { alba, cornetto } = await setCounter(backstage, 35);
  const { redemption } = await alba.post('/redemptions', { rewardId: cornetto.id });
  const front = await startFront(backstage.url);
  const options = await contextOptions(front.url, { as: alba, position: ANCONA });
  const context = await browser.newContext({ ...options, serviceWorkers: 'allow' });
  const visit = await context.newPage();
  await visit.goto('/app/');
  await expect(button(visit, /Bar del Porto/)).toBeVisible();
  await untilKept(visit);
  const { errors } = await (await context.newCDPSession(visit)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  await visit.close();

  front.stop();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto('/app/my-code');
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await page.goto('/app/wallet');
  await expect(page.getByText('25 points', { exact: true })).toBeVisible();
  await page.goto(`/app/redemption/${redemption.code}`);
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await page.goto('/app/');
  await expect(button(page, /Bar del Porto/)).toBeVisible();

  const kept = await keptPaths(page);
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  expect(kept.join(' ')).not.toMatch(/merchant-|till-/);
  await context.close();
});

test('a new release is taken up by the next start', async ({ backstage, browser }) => {
  const front = await startFront(backstage.url);
  const options = await contextOptions(front.url, {});
  const context = await browser.newContext({ ...options, serviceWorkers: 'allow' });
  const page = await context.newPage();
  await page.goto('/app/');
  await untilKept(page);

  front.edit = (path, text) =>
    path.includes('service-worker')
      ? text.replace(/(index\.html",revision:")/, '$1next')
      : text.replace('<body>', '<body id="next-release">');
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(async () =>
        (await (await fetch('/app/index.html')).text()).includes('next-release'),
      ),
    )
    .toBe(true);
  await page.reload();
  await expect(page.locator('#next-release')).toBeVisible();
  await context.close();
  front.stop();
});
