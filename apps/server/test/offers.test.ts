import { expect, test } from 'vitest';
import { refusal, setClock, startService } from './support/service';

const { merchant, operator, person } = await startService();

function enterOffer(id: string, expiresAt: number | string) {
  return operator(
    `INSERT INTO partner_offers (id, supplier_name, title, code, expires_at)
     VALUES ('${id}', 'Mill', '10% off flour', 'FLOUR10', ${expiresAt})`,
  );
}

test('an owner sees the offers that the operator entered, until they expire', async () => {
  const owner = await merchant();
  const now = Date.now();
  setClock(now);
  await enterOffer('later', now + 2000);
  await enterOffer('sooner', now + 1000);
  await enterOffer('over', now);
  const offer = { supplierName: 'Mill', title: '10% off flour', code: 'FLOUR10' };
  const later = { id: 'later', ...offer, expiresAt: now + 2000 };
  expect((await owner.get('/partner-offers')).body.offers).toEqual([
    { id: 'sooner', ...offer, expiresAt: now + 1000 },
    later,
  ]);
  setClock(now + 1000);
  expect((await owner.get('/partner-offers')).body.offers).toEqual([later]);
});

test('offers are for the owners of approved venues', async () => {
  const others = [await person(), await merchant({}, 'pending'), await merchant({}, 'suspended')];
  for (const other of others) {
    expect(await other.get('/partner-offers')).toMatchObject(refusal(403, 'not_owner'));
  }
});

test('the database refuses an expiry that is written as a date', async () => {
  await expect(enterOffer('dated', "'2030-01-01'")).rejects.toThrow();
});
