import { LIMITS, MINUTE_MS } from '@breakfast/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { auditLedger } from '../../src/points/audit';
import { setClock, startService } from '../support/service';
import {
  accept,
  award,
  key,
  makeAwardLink,
  makeGift,
  openCounter,
  pairTill,
  send,
} from './counter';

const service = await startService();

const who = fc.nat(2);
const earlier = fc.nat(20);
const operations = fc.array(
  fc.oneof(
    fc.record({
      kind: fc.constant('award' as const),
      who,
      points: fc.integer({ min: 1, max: 30 }),
    }),
    fc.record({
      kind: fc.constant('transfer' as const),
      who,
      to: who,
      points: fc.integer({ min: 1, max: 30 }),
    }),
    fc.record({ kind: fc.constant('redeem' as const), who }),
    fc.record({
      kind: fc.constantFrom(...(['undo', 'confirm', 'cancel', 'replay'] as const)),
      earlier,
    }),
    fc.record({
      kind: fc.constantFrom(...(['gift', 'award link'] as const)),
      who,
      points: fc.integer({ min: 1, max: 15 }),
    }),
    fc.record({
      kind: fc.constantFrom(...(['accept', 'accept', 'accept', 'withdraw'] as const)),
      who,
      earlier,
    }),
    fc.record({
      kind: fc.constant('wait' as const),
      minutes: fc.constantFrom(1, 9, 10, 20, 30, 600, 1, 9, 10, 20, 30, 600, 7 * 24 * 60),
    }),
  ),
  { minLength: 40, maxLength: 70 },
);

const dayInRome = (time: number) =>
  new Date(time).toLocaleDateString('en', { timeZone: 'Europe/Rome' });

async function storedRows() {
  const tables = ['point_history', 'redemptions', 'idempotency_keys', 'balances', 'point_links'];
  const counts = tables.map((table) => `(select count(*) from ${table}) as ${table}`);
  return service.operator(
    `select ${counts}, (select sum(points) from balances) as points, (select count(*) from point_links where status = 'open') as open_links`,
  );
}

test('random operations, replays and clock jumps match a plain model, and a refusal leaves no trace', async () => {
  const seen = new Set<string>();
  const property = fc.asyncProperty(operations, async (steps) => {
    setClock('2027-03-27T20:00Z');
    const { merchant, friend, venueId, reward, awardId, customer } = await openCounter(service);
    const till = await pairTill(service, merchant);
    const links: {
      id: string;
      code: string;
      giver?: number;
      points: number;
      expiresAt: number;
      byTill: boolean;
      status: string;
    }[] = [];
    const people = [customer, friend, await service.person()];
    const balances = [20, 0, 0];
    const awards = [
      { id: awardId, who: 0, points: 20, at: Date.now(), undone: false, byTill: false },
    ];
    const codes: { code: string; who: number; at: number; status: string }[] = [];
    const successes: { repeat: () => ReturnType<typeof award>; body: unknown }[] = [];

    /** `refusals` pairs each code with whether it is due, in the order in which they are checked. */
    async function attempt(
      request: () => ReturnType<typeof award>,
      refusals: Record<string, boolean>,
      keyed = true,
    ) {
      const due = Object.keys(refusals).find((code) => refusals[code]);
      const before = await storedRows();
      const { body } = await request();
      expect(body.error).toBe(due);
      seen.add(due ?? 'success');
      if (due) expect(await storedRows()).toEqual(before);
      else if (keyed) successes.push({ repeat: request, body });
      return due ? null : body;
    }

    for (const [index, step] of steps.entries()) {
      const headers = key(`step-${index}`);
      const now = Date.now();
      const byTill = index % 3 === 1;
      const server = byTill ? till : merchant;
      const awardsToday = (to: number) =>
        awards.filter(
          (one) => one.who === to && !one.undone && dayInRome(one.at) === dayInRome(now),
        );
      const isOpen = (link: (typeof links)[number]) =>
        link.status === 'open' && now < link.expiresAt;
      if (step.kind === 'award') {
        const today = awardsToday(step.who);
        const done = await attempt(() => award(server, people[step.who]!, step.points, headers), {
          daily_award_limit: today.length >= 3,
        });
        if (done) awards.push({ ...step, id: done.transaction.id, at: now, undone: false, byTill });
        if (done) balances[step.who]! += step.points;
      } else if (step.kind === 'transfer') {
        const done = await attempt(
          () => send(venueId, people[step.who]!, people[step.to]!, step.points, headers),
          {
            self_transfer: step.who === step.to,
            not_enough_points: balances[step.who]! < step.points,
          },
        );
        if (done) balances[step.who]! -= step.points;
        if (done) balances[step.to]! += step.points;
      } else if (step.kind === 'redeem') {
        const done = await attempt(
          () => people[step.who]!.post('/redemptions', { rewardId: reward.id }, headers),
          {
            not_enough_points: balances[step.who]! < reward.cost,
          },
        );
        if (done)
          codes.push({ code: done.redemption.code, who: step.who, at: now, status: 'open' });
        if (done) balances[step.who]! -= reward.cost;
      } else if (step.kind === 'gift') {
        const open = links.filter((link) => link.giver === step.who && isOpen(link));
        const promised = open.reduce((total, link) => total + link.points, step.points);
        const refusals = { not_enough_points: promised > balances[step.who]! };
        const made = await attempt(
          () => makeGift(people[step.who]!, venueId, step.points),
          refusals,
          false,
        );
        if (made)
          links.push({
            ...made,
            giver: step.who,
            points: step.points,
            byTill: false,
            status: 'open',
          });
      } else if (step.kind === 'award link') {
        const made = await attempt(() => makeAwardLink(server, step.points), {}, false);
        links.push({ ...made, points: step.points, byTill, status: 'open' });
      } else if (step.kind === 'accept' || step.kind === 'withdraw') {
        const link = links[step.earlier % links.length];
        if (!link) continue;
        const { giver, points } = link;
        if (step.kind === 'withdraw') {
          const maker = giver === undefined ? merchant : people[giver]!;
          const { status } = await maker.delete(`/point-links/${link.id}`);
          expect(status).toBe(link.status === 'used' ? 409 : 204);
          if (isOpen(link)) link.status = 'cancelled';
          continue;
        }
        const done = await attempt(() => accept(people[step.who]!, link, headers), {
          code_used: link.status === 'used',
          code_expired: !isOpen(link),
          self_transfer: giver === step.who,
          not_enough_points: giver !== undefined && balances[giver]! < points,
          daily_award_limit: giver === undefined && awardsToday(step.who).length >= 3,
        });
        if (!done) continue;
        link.status = 'used';
        balances[step.who]! += points;
        if (giver !== undefined) balances[giver]! -= points;
        else
          awards.push({ ...link, id: done.transaction.id, who: step.who, at: now, undone: false });
      } else if (step.kind === 'wait') {
        setClock(now + step.minutes * MINUTE_MS);
        for (const code of codes) {
          if (code.status !== 'open' || Date.now() < code.at + LIMITS.redemptionMs) continue;
          code.status = 'expired';
          balances[code.who]! += reward.cost;
        }
      } else if (step.kind === 'undo') {
        const target = awards[step.earlier % awards.length]!;
        const refusals = {
          not_owner: byTill && !target.byTill,
          undo_closed: target.undone || now >= target.at + LIMITS.undoMs,
          not_enough_points: balances[target.who]! < target.points,
        };
        if (await attempt(() => server.post(`/awards/${target.id}/undo`), refusals, false)) {
          target.undone = true;
          balances[target.who]! -= target.points;
        }
      } else if (step.kind === 'replay') {
        const success = successes[step.earlier % successes.length];
        if (success) expect((await success.repeat()).body).toEqual(success.body);
      } else if (codes.length > 0) {
        const target = codes[step.earlier % codes.length]!;
        const confirms = step.kind === 'confirm';
        const caller = confirms ? server : people[target.who]!;
        const refusals = {
          code_used: target.status === 'used',
          code_expired: target.status === 'expired',
        };
        if (
          await attempt(
            () => caller.post(`/redemptions/${target.code}/${step.kind}`, {}, headers),
            refusals,
            confirms,
          )
        ) {
          target.status = confirms ? 'used' : 'expired';
          if (!confirms) balances[target.who]! += reward.cost;
        }
      }

      const checked = index % people.length;
      const wallet = (await people[checked]!.get('/wallet?limit=200')).body;
      const sum = wallet.transactions.reduce(
        (total: number, row: { amount: number }) => total + row.amount,
        0,
      );
      expect([wallet.balances[0]?.points ?? 0, sum]).toEqual([
        balances[checked],
        balances[checked],
      ]);
    }

    const { totals } = (await merchant.get(`/venues/${venueId}/activity`)).body;
    expect(totals).toMatchObject({
      outstanding: balances.reduce((total, points) => total + points),
      customers: balances.filter(Boolean).length,
    });
  });

  await fc.assert(property, { numRuns: 20 });
  expect(await auditLedger(service.database)).toEqual([]);
  expect([...seen].sort()).toEqual([
    'code_expired',
    'code_used',
    'daily_award_limit',
    'not_enough_points',
    'not_owner',
    'self_transfer',
    'success',
    'undo_closed',
  ]);
}, 180_000);
