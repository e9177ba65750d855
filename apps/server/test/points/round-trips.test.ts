import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { startService } from '../support/service';
import { award, key, openCounter, send } from './counter';

const service = await startService();

if (service.settings.databaseUrl)
  test('a keyed write takes few round trips', async () => {
    const { merchant, customer, friend, venueId, redeem } = await openCounter(service);
    const query = vi.spyOn(pg.Client.prototype, 'query');
    async function tripsOf(request: () => Promise<{ status: number }>) {
      query.mockClear();
      expect((await request()).status).toBe(201);
      const sent = query.mock.calls.map(([asked]) => asked.text ?? asked);
      const writer = query.mock.contexts[sent.indexOf('commit')];
      const texts = sent.filter((_, at) => query.mock.contexts[at] === writer);
      return texts.indexOf('commit') - texts.findIndex((text) => text.startsWith('begin')) + 1;
    }
    expect(await tripsOf(() => award(merchant, friend, 5, key('award')))).toBe(6);
    expect(await tripsOf(() => send(venueId, customer, friend, 5, key('send')))).toBe(6);
    expect(await tripsOf(() => redeem(key('redeem')))).toBe(7);
    query.mockRestore();
  });
