import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import { movePoints } from '../../src/points/move-points';
import { newId } from '../../src/random';
import { addAccount, addVenue } from './fixtures';
import { call } from './program';

const STARTING_POINTS = 100_000;

/** A venue, its owner, a customer with points and a friend without, for tests of running servers. */
export async function addCounter(database: Database) {
  const owner = await addAccount(database);
  const customer = await addAccount(database);
  const friend = await addAccount(database);
  const venueId = await addVenue(database, owner.id);
  await database.write((tx) =>
    movePoints(tx, {
      user_id: customer.id,
      venue_id: venueId,
      type: 'award',
      amount: STARTING_POINTS,
    }),
  );

  /** One point from the customer to the friend, with the key as its note. */
  function transfer(url: string, key = newId()) {
    const body = { venueId, toCode: friend.publicCode, amount: 1, note: key };
    return call(`${url}/transfers`, customer.token, 'POST', body, { 'idempotency-key': key });
  }

  function award(url: string) {
    return call(`${url}/awards`, owner.token, 'POST', {
      customerCode: friend.publicCode,
      points: 5,
    });
  }

  /** The keys of the transfers that a database holds. */
  async function storedKeys({ read } = database) {
    const rows = await read
      .selectFrom('point_history')
      .select('note')
      .where('user_id', '=', friend.id)
      .where('type', '=', 'transfer_in')
      .execute();
    return rows.map(({ note }) => note!).sort();
  }

  return { owner, customer, friend, venueId, transfer, award, storedKeys };
}

type Send = (key: string) => Promise<{ status: number }>;

/** Four phones that each send one write after another, until one of theirs fails or they are stopped. */
export function keepSending(send: Send) {
  const keys = { answered: [] as string[], unanswered: [] as string[] };
  let endsAt = Date.now() + 120_000;
  const phones = [1, 2, 3, 4].map(async () => {
    while (Date.now() < endsAt) {
      const key = newId();
      const answer = await send(key).catch(() => null);
      if (answer?.status !== 201) return void keys.unanswered.push(key);
      keys.answered.push(key);
    }
  });
  const ended = Promise.all(phones).then(() => keys);

  return {
    ended,
    stop() {
      endsAt = 0;
      return ended;
    },
    /** Waits for that many answers, and gives their keys. */
    async answered(count: number) {
      await expect.poll(() => keys.answered.length, PATIENTLY).toBeGreaterThanOrEqual(count);
      return [...keys.answered];
    },
    /** Sends the failed ones again, and gives every key that was used. */
    async resend(again: Send) {
      for (const key of keys.unanswered) expect((await again(key)).status).toBe(201);
      return [...keys.answered, ...keys.unanswered].sort();
    },
  };
}

/** A connection for requests that no HTTP client would send in this way. */
export async function openSocket(url: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  await once(socket, 'connect');
  let received = '';
  socket.on('data', (chunk) => (received += chunk));
  const closed = new Promise<string>((resolve) => socket.on('close', () => resolve(received)));
  return { socket, closed, received: () => received };
}

export const NO_PRLIMIT = spawnSync('prlimit', ['--version']).error !== undefined;

/** Sets a soft limit on a running process, so that it can be lifted again. */
export function limitProcess(pid: number, resource: 'fsize' | 'data', bytes: number | 'unlimited') {
  execFileSync('prlimit', ['--pid', String(pid), `--${resource}=${bytes}:`]);
}

export const PATIENTLY = { timeout: 30_000, interval: 50 };
