import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { addReward } from './support/counter';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { ownVenue } from './support/owner';

/** What another decoder reads in the picture, or in its top left part. */
async function readQr(picture: Buffer, share = 1) {
  const { width, height } = await sharp(picture).metadata();
  const { data, info } = await sharp(picture)
    .extract({
      left: 0,
      top: 0,
      width: Math.floor(width * share),
      height: Math.floor(height * share),
    })
    .resize(800)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function print(page: Page, label: string) {
  await page.evaluate(() => void (window.print = () => undefined));
  await button(page, label).click();
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({ width: 794, height: 1123 });
  return page.locator('#printed-sheet');
}

test('the poster has the owner’s sentence, the best reward and a QR to the page, on one sheet', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({ name: 'Tè <b>& Co' });
  await addReward(owner, 'Colazione completa', 120);
  await addReward(owner, 'Espresso', 40);
  const page = await openApp('/my-venue', { as: owner });
  await button(page, /^Print your poster/).click();
  await button(page, /^What a visit earns/).click();
  await field(page, 'In your own words').fill('10 punti a colazione');
  await field(page, 'No. 1').fill('10');
  await field(page, 'No. 3').fill('101');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('100');
  await expectAccessible(page);
  await field(page, 'No. 3').fill('25');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  expect(await ownVenue(owner)).toMatchObject({
    earning: '10 punti a colazione',
    awardPresets: [10, 25],
  });
  await expectAccessible(page);

  const sheet = await print(page, 'Print');
  await expect(sheet.locator('text')).toContainText([
    'Tè <b>& Co',
    '10 punti a colazione',
    'Con 120 punti ricevi',
    'Colazione completa',
  ]);
  const link = await readQr(await page.screenshot());
  expect(link).toBe(`${backstage.url}/app/venue/${owner.venueId}`);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/MediaBox \[0 0 59\d[.\d]* 84\d/g)).toHaveLength(1);

  const guest = await openApp(link!.split('/app')[1]!);
  await expect(guest.getByRole('heading', { name: 'Tè <b>& Co' }).first()).toBeVisible();
  await page.emulateMedia({ media: 'screen' });
  await button(page, 'Back').click();
  await expect(button(page, /^Pair a till/)).toBeVisible();
  await expect(button(page, /^Print your poster/)).toHaveCount(0);
});

test('the longest texts stay inside the table cards, which are shared as a picture', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant({
    name: 'W'.repeat(80),
    earning: 'MOMMA WOW OGGI DONO '.repeat(7),
  });
  await addReward(
    owner,
    'Cappuccino e cornetto, spremuta, dolce del giorno, uovo e quello che vuoi 🥐',
    100_000,
  );
  const page = await openApp('/poster', {
    as: owner,
    locale: 'it-IT',
    viewport: { width: 320, height: 640 },
  });
  await page.getByRole('radio', { name: '4 da tavolo' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Condividi').click();
  const picture = await readFile(await (await download).path());
  expect(await readQr(picture, 0.5)).toBe(`${backstage.url}/app/venue/${owner.venueId}`);

  const sheet = await print(page, 'Stampa');
  const widths = await sheet
    .locator('text')
    .evaluateAll((lines: SVGTextElement[]) => lines.map((line) => line.getBBox().width));
  expect(widths.length).toBeGreaterThan(4 * 7);
  expect(Math.max(...widths), 'the width of a band').toBeLessThan(527);
});
