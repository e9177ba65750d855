// Generated from the OpenAPI document, so that a new route is tried without anyone remembering to.
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { findSecrets } from '../src/accounts/users';
import { auditLedger } from '../src/points/audit';
import { scratchStorage } from './support/databases';
import { addAccount, addVenue } from './support/fixtures';
import { openInstallation } from './support/installation';
import { listOperations, spoil, validRequest, type Request } from './support/openapi-requests';
import { addSampleData, readSample } from './support/sample-data';

const PUBLIC = [
  'GET /health',
  'GET /photos/{id}',
  'GET /photos/{id}/thumbnail',
  'POST /auth/accounts',
  'POST /auth/recovery',
  'POST /auth/session',
  'POST /auth/till',
];

const FOR_GUESTS = [
  'GET /geocode',
  'GET /point-links/{code}',
  'GET /region',
  'GET /route',
  'GET /venues',
  'GET /venues/pins',
  'GET /venues/{id}',
  'GET /venues/{id}/reviews',
  'GET /venues/{id}/rewards',
];

const FOR_TILLS = [
  'DELETE /auth/session',
  'DELETE /point-links/{id}',
  'GET /customers/{publicCode}',
  'GET /redemptions/{code}',
  'GET /till',
  'GET /till/awards',
  'POST /awards',
  'POST /awards/{transactionId}/undo',
  'POST /point-links',
  'POST /redemptions/{code}/confirm',
];

/** They undo the caller's own doing, so they work at a hidden venue too. */
const UNDOING = ['DELETE /venues/{id}/follow', 'DELETE /venues/{id}/saved'];

/** What anyone may do with an id or a code that is not theirs. */
const OPEN_TO_STRANGERS = [
  ...PUBLIC,
  ...FOR_GUESTS,
  ...UNDOING,
  'GET /customers/{publicCode}',
  'POST /point-links/{code}/accept',
  'POST /venues/{id}/reviews',
  'POST /venues/{id}/suggestions',
  'PUT /venues/{id}/follow',
  'PUT /venues/{id}/saved',
  'PUT /reviews/{id}/block',
  'DELETE /reviews/{id}/block',
];

const storage = await scratchStorage();
const service = await openInstallation({ ...storage.environment, RATE_LIMITS: 'off' });
afterAll(() => service.close().then(storage.remove));

const { database } = service;
const sample = await addSampleData(service);
const { people, ids } = sample;
const asOwner = async (line: string, body: object) =>
  (await service.ask(people.owner.token, line, body)).body;
const till = await asOwner(`POST /venues/${ids.venueId}/tills`, { name: 'A private counter' });
const link = await asOwner('POST /point-links', { kind: 'award', amount: 1 });
Object.assign(ids, { tillId: till.id, linkId: link.id, linkCode: link.code });
const hidden = [ids.pendingVenueId, ids.closedVenueId];
const secrets = [
  'private',
  ids.openCode,
  ...hidden,
  ...Object.values(people).flatMap((person) => [person.token, person.publicCode]),
];
const operations = listOperations((await service.ask('', 'GET /openapi.json')).body);
const send = (token: string, { line, body, headers }: Request) =>
  service.ask(token, line, body, headers);

/** Some routes sign their caller out. */
function freshToken(email: string) {
  return database.write(async (tx) =>
    startSession(tx, (await findSecrets(tx, 'email', email))!.id),
  );
}

test('only the routes that should be are public, or open to guests', () => {
  const names = (list: typeof operations) => list.map(({ name }) => name).sort();
  expect(operations.length).toBeGreaterThan(80);
  expect(names(operations.filter(({ isPublic }) => isPublic))).toEqual(PUBLIC);
  expect(names(operations.filter(({ isForGuests }) => isForGuests))).toEqual(FOR_GUESTS);
});

describe('as a guest, and as a till', async () => {
  const { token } = (await service.ask('', 'POST /auth/till', { pairingCode: till.pairingCode }))
    .body;

  test.each(operations.filter(({ isForGuests }) => isForGuests))('$name', async (operation) => {
    for (const venueId of [ids.venueId, ...hidden]) {
      const request = await validRequest(operation, { ...sample, ids: { ...ids, venueId } });
      const answer = await send('', request);
      expect([200, 404]).toContain(answer.status);
      for (const secret of secrets) expect(JSON.stringify(answer)).not.toContain(secret);
      expect(await send(token, request)).toEqual(answer);
    }
  });

  const open = [...PUBLIC, ...FOR_GUESTS, ...FOR_TILLS];
  test.each(operations.filter(({ name }) => !open.includes(name)))(
    '$name is closed to a till',
    async (operation) => {
      const answer = await send(token, await validRequest(operation, sample));
      expect(answer).toMatchObject({ status: 403, body: { error: 'not_owner' } });
    },
  );
});

describe('with no token, or a made-up one', () => {
  test.each(operations.filter(({ isPublic }) => !isPublic))('$name', async (operation) => {
    for (const token of operation.isForGuests ? ['made-up'] : ['', 'made-up']) {
      const answer = await send(token, await validRequest(operation, sample));
      expect(answer).toMatchObject({ status: 401, body: { error: 'not_signed_in' } });
    }
  });
});

describe("with a stranger's token", async () => {
  const [passerBy, rival] = [await addAccount(database), await addAccount(database)];
  await addVenue(database, rival.id, { lat: 45, lon: 9 });
  // These change what the sample's people see, as they should.
  const leavesATrace = [
    'POST /awards',
    'POST /point-links/{code}/accept',
    'POST /venues',
    'POST /venues/{id}/reviews',
    'PUT /venues/{id}/follow',
    'DELETE /venues/{id}/follow',
  ];

  test.each(operations)('$name', async (operation) => {
    const writes = !operation.name.startsWith('GET') && !leavesATrace.includes(operation.name);
    const before = writes && (await readSample(service, sample));
    for (const { email } of [passerBy, rival]) {
      for (const venueId of [ids.venueId, ...hidden]) {
        const request = await validRequest(operation, { ...sample, ids: { ...ids, venueId } });
        const { status, body } = await send(await freshToken(email), request);

        expect(status).toBeLessThan(500);
        for (const secret of secrets) expect(JSON.stringify(body)).not.toContain(secret);
        const namesHiddenVenue = hidden.some((id) => request.line.includes(`/venues/${id}`));
        if (namesHiddenVenue && !UNDOING.includes(operation.name)) expect(status).toBe(404);
        if (operation.name.includes('{') && !OPEN_TO_STRANGERS.includes(operation.name)) {
          expect([403, 404]).toContain(status);
        }
      }
    }
    if (writes) expect(await readSample(service, sample)).toEqual(before);
  });
});

describe('with malformed input', () => {
  test.each(operations)('$name', async (operation) => {
    const valid = await validRequest(operation, sample);
    for (const { email } of [people.owner, people.customer]) {
      const token = await freshToken(email);
      const property = fc.asyncProperty(spoil(operation, valid), async (request) => {
        const { status, body } = await send(token, request);
        expect(status).toBeLessThan(500);
        if (status >= 400)
          expect(body).toMatchObject({ error: expect.any(String), message: expect.any(String) });
      });
      await fc.assert(property, { numRuns: Number(process.env.MALFORMED_RUNS ?? 20) });
    }
  });

  test('and the ledger still adds up', async () => {
    expect(await auditLedger(database)).toEqual([]);
  });
});
