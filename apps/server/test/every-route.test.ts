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
];

/** What anyone may do with an id or a code that is not theirs. */
const OPEN_TO_STRANGERS = [
  ...PUBLIC,
  'GET /customers/{publicCode}',
  'GET /venues/{id}',
  'GET /venues/{id}/rewards',
  'GET /venues/{id}/reviews',
  'POST /venues/{id}/reviews',
  'PUT /venues/{id}/follow',
  'DELETE /venues/{id}/follow',
];

const storage = await scratchStorage();
const service = await openInstallation({ ...storage.environment, RATE_LIMITS: 'off' });
afterAll(() => service.close().then(storage.remove));

const { database } = service;
const sample = await addSampleData(service);
const { people, ids } = sample;
const operations = listOperations((await service.ask('', 'GET /openapi.json')).body);
const send = (token: string, { line, body, headers }: Request) =>
  service.ask(token, line, body, headers);

/** Some routes sign their caller out. */
function freshToken(email: string) {
  return database.write(async (tx) =>
    startSession(tx, (await findSecrets(tx, 'email', email))!.id),
  );
}

test('only the routes that should be are public', () => {
  expect(operations.length).toBeGreaterThan(50);
  expect(
    operations
      .filter(({ isPublic }) => isPublic)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(PUBLIC);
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
  const hidden = [ids.pendingVenueId, ids.closedVenueId];
  const secrets = [
    'private',
    ids.openCode,
    ...hidden,
    ...Object.values(people).flatMap((person) => [person.token, person.publicCode]),
  ];
  // These change what the sample's people see, as they should.
  const leavesATrace = [
    'POST /awards',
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
        if (namesHiddenVenue && operation.name !== 'DELETE /venues/{id}/follow')
          expect(status).toBe(404);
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
