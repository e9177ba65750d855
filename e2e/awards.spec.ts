import { spaceCode } from '@breakfast/contract';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { amountsOf, award, setCounter } from './support/counter';
import { button, expect, expectAccessible, field, test } from './support/fixtures';
import { expectBalance, loseNextReply, openTab, screenWithCode, shown } from './support/wallet';

test('acceptance check 4: a scan awards 20 points, and the customer sees them arrive', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba } = await setCounter(backstage);
  const phone = await openApp('/my-code', { as: alba });
  const till = await openApp('/scan', { as: owner, cameraSees: await screenWithCode(phone) });

  const sheet = till.getByRole('dialog', { name: 'Alba' });
  await expect(sheet).toContainText('0 points here');
  await expect(sheet).toContainText('3 awards left today');
  await till.getByRole('radio', { name: '20 points' }).click();
  await till.getByRole('radio', { name: 'Breakfast' }).click();
  await expectAccessible(till);
  await button(till, 'Give 20 points').click();

  await expect(shown(phone, '+20 points at Bar Esempio')).toBeVisible();
  await expectAccessible(phone);
  await openTab(phone, 'Wallet');
  await expect(phone.getByRole('heading', { name: 'Bar Esempio' })).toBeVisible();
  await expectBalance(phone, 20);
  await expect(shown(phone, 'Points earned')).toBeVisible();
  await expect(shown(phone, /^Breakfast\sBar Esempio · today/)).toBeVisible();
  await expectAccessible(phone);

  // The code is still in front of the camera, and only a tap opens it again.
  await expect(shown(till, 'Alba now has 20 points')).toBeVisible();
  await expect(button(till, 'Open this code again')).toBeVisible();
  await expectAccessible(till);
  await expect(sheet).toBeHidden();
  await button(till, 'Open this code again').click();
  await expect(sheet).toContainText('2 awards left today');
  await expect(till.getByRole('radio', { name: '20 points' })).toBeChecked();
  await expect(till.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  await button(till, 'Close').click();

  await button(till, 'Undo').click();
  await expect(shown(phone, 'Bar Esempio took back 20 points')).toBeVisible();
  await expectBalance(phone, 0);
});

test('acceptance check 5: a fourth award on one day is refused', async ({ openApp, backstage }) => {
  const { owner, alba } = await setCounter(backstage, 5);
  await award(owner, alba, 5);
  const phone = await openApp('/my-code', { as: alba });
  const till = await openApp('/scan', { as: owner, cameraSees: await screenWithCode(phone) });
  const refusal = till.getByRole('alert').getByText('This customer already had 3 awards today.');

  // A second till gives the third while this sheet is open, so the server itself has to refuse.
  await expect(till.getByRole('dialog')).toContainText('1 award left today');
  await award(owner, alba, 5);
  const answer = till.waitForResponse('**/awards');
  await button(till, 'Give 10 points').click();
  expect((await answer).status()).toBe(409);
  await expect(refusal).toBeVisible();

  await button(till, 'Next customer').click();
  await button(till, 'Open this code again').click();
  await expect(refusal).toBeVisible();
  await expect(button(till, /^Give/)).toBeHidden();
  await openTab(phone, 'Wallet');
  await expectBalance(phone, 15);
  expect(await amountsOf(alba)).toEqual([5, 5, 5]);
});

test('another decoder reads My Code in dark mode, and its margin is 4 modules', async ({
  openApp,
  backstage,
}) => {
  const alba = await backstage.person();
  const phone = await openApp('/my-code', { as: alba });
  await phone.emulateMedia({ colorScheme: 'dark' });
  await phone.reload();
  await expect(shown(phone, spaceCode(alba.publicCode))).toBeVisible();

  const picture = await phone.getByRole('img', { name: 'QR code' }).locator('svg').screenshot();
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const found = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  })!;
  expect(found.data).toBe(alba.publicCode);
  const { topLeftCorner: start, bottomRightCorner: end } = found.location;
  const moduleSize = (end.x - start.x) / (17 + 4 * found.version);
  for (const margin of [start.x, start.y, info.width - end.x, info.height - end.y]) {
    expect(margin / moduleSize).toBeGreaterThan(3.8);
  }
  expect([...data.subarray((info.width + 1) * 16).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('with no camera codes are typed, and an unconfirmed award does not hold up the queue', async ({
  openApp,
  backstage,
}) => {
  const { owner, alba, bruno } = await setCounter(backstage);
  const till = await openApp('/scan', { as: owner });
  async function type(code: string) {
    await field(till, 'Or type the code').fill(spaceCode(code).toLowerCase());
    await button(till, 'Look up the code').click();
  }
  await expect(shown(till, 'The camera is off')).toBeVisible();

  await loseNextReply(till, '/awards');
  await type(alba.publicCode);
  await button(till, 'Give 10 points').click();
  await expect(shown(till, 'Not confirmed yet')).toBeVisible();
  await button(till, 'Close').click();

  await type(bruno.publicCode);
  await button(till, 'Give 10 points').click();
  await expect(shown(till, 'Bruno now has 10 points')).toBeVisible();
  await expectAccessible(till);

  await type(alba.publicCode);
  await expect(till.getByRole('dialog')).toContainText('Not confirmed yet');
  await expect(button(till, /^Give/)).toBeHidden();
  await button(till, 'Try again').click();
  await expect(shown(till, 'Alba now has 10 points')).toBeVisible();
  expect(await amountsOf(alba)).toEqual([10]);

  await button(till, 'Activity').click();
  await expect(shown(till, 'Today')).toBeVisible();
  await expect(shown(till, 'Points outstanding').locator('..')).toContainText('20');
  await expectAccessible(till);
  await button(till, 'Undo: 10 points to Bruno').click();
  await button(till, 'Take the points back').click();
  await expect(shown(till, 'Points outstanding').locator('..')).toContainText('10');
  await expect(button(till, 'Undo: 10 points to Bruno')).toBeHidden();
  expect(await amountsOf(bruno)).toEqual([10, -10]);
});

test('the decoder loads only for scanning, and the camera stops with its tab', async ({
  openApp,
  backstage,
}) => {
  const owner = await backstage.merchant();
  const till = await openApp('/my-rewards', { as: owner, cameraSees: 'https://example.com/menu' });
  // The page's own list of what it fetched ends at 250 entries.
  const decoderFiles: string[] = [];
  till.on('request', (request) => {
    if (/zxing|CameraFeed/.test(request.url())) decoderFiles.push(request.url());
  });
  await till.reload();
  await expect(shown(till, 'No rewards yet')).toBeVisible();
  expect(decoderFiles).toEqual([]);

  await openTab(till, 'Scan');
  await expect(shown(till, 'This is not the code we need')).toBeVisible();
  expect(decoderFiles).toContainEqual(expect.stringMatching(/\.wasm$/));
  const stream = await till
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await openTab(till, 'Rewards');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
