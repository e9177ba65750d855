import { randomBytes } from 'node:crypto';
import { LENGTHS, LIMITS } from '@breakfast/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/settings';
import { addCounter, limitProcess, NO_PRLIMIT, openSocket, PATIENTLY } from '../support/counter';
import { scratchStorage } from '../support/databases';
import { VENUE_INPUT } from '../support/fixtures';
import { call, startProgram } from '../support/program';
import { photoForm, plainPhoto } from '../support/sample-data';
import { refusal } from '../support/service';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP = 1024 * MEGABYTE;

const { environment, remove } = await scratchStorage('');
const database = await openDatabase(readSettings(environment));
const server = await startProgram({ ...environment, NODE_OPTIONS: '--max-old-space-size=192' });
afterAll(() => Promise.all([server.stop('SIGKILL'), database.close()]).then(remove));
if (!NO_PRLIMIT) limitProcess(server.pid, 'data', MEMORY_CAP);

const { url } = server;
const { owner, customer, friend, venueId, transfer } = await addCounter(database);
const venue = `/venues/${venueId}`;

async function upload(bytes: Buffer, path = `${venue}/photos`) {
  const headers = { authorization: `Bearer ${owner.token}` };
  const response = await fetch(url + path, { method: 'POST', headers, body: photoForm(bytes) });
  return { status: response.status, body: await response.json() };
}

describe.skipIf(NO_PRLIMIT)('under a cap on memory', () => {
  const BODIES = [
    {
      kind: 'JSON',
      line: 'PUT /me',
      type: 'application/json',
      start: '{"displayName":"',
      limit: LIMITS.jsonBodyBytes,
    },
    {
      kind: 'a photo',
      line: `POST ${venue}/photos`,
      type: 'multipart/form-data; boundary=x',
      start: '--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
      limit: LIMITS.photoBytes,
    },
  ];

  async function expectTooLarge(
    { line, type }: (typeof BODIES)[number],
    length: string,
    sent = '',
  ) {
    const { socket, received } = await openSocket(url);
    const head = [
      `${line} HTTP/1.1`,
      'host: test',
      `authorization: Bearer ${owner.token}`,
      `content-type: ${type}`,
      length,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${sent}`);
    await expect.poll(received, PATIENTLY).toMatch(/413 .*too_large/s);
    socket.destroy();
  }

  test.each(BODIES)('a gigabyte of $kind is refused before any of it is sent', async (body) => {
    await expectTooLarge(body, `content-length: ${1024 * MEGABYTE}`);
  });

  test.each(BODIES)('$kind with no stated length is refused before its end', async (body) => {
    const chunk = body.start + 'x'.repeat(body.limit + 1000);
    await expectTooLarge(
      body,
      'transfer-encoding: chunked',
      `${chunk.length.toString(16)}\r\n${chunk}\r\n`,
    );
  });

  test('an address past the limit, and bytes that are not HTTP, get a refusal', async () => {
    expect(await call(`${url}/geocode?q=${'x'.repeat(20_000)}`, owner.token)).toMatchObject(
      refusal(413, 'too_large'),
    );
    const { socket, closed } = await openSocket(url);
    socket.write('good morning\r\n\r\n');
    expect(await closed).toMatch(/400 .*"error":"invalid"/s);
  });

  test('a small file with too many pixels is refused, and one just within the limit is taken', async () => {
    const side = Math.floor(Math.sqrt(LIMITS.photoPixels));
    expect(
      await upload(
        await plainPhoto(side + 1, side + 1)
          .png()
          .toBuffer(),
      ),
    ).toMatchObject(refusal(413, 'too_large'));
    const largest = await plainPhoto(side, side).png().toBuffer();
    const answers = await Promise.all([upload(largest), upload(largest)]);
    expect(answers.map(({ status }) => status)).toEqual([201, 201]);
  });

  const customerCode = friend.publicCode;
  const broadcast = { kind: 'news', title: 'a', body: 'b' };
  test.each([
    ['password', LENGTHS.password, 'POST /auth/accounts', { email: 'new@example.com' }],
    ['displayName', LENGTHS.displayName, 'PUT /me', {}],
    ['name', LENGTHS.name, `PUT ${venue}`, VENUE_INPUT],
    ['address', LENGTHS.address, `PUT ${venue}`, VENUE_INPUT],
    ['description', LENGTHS.description, `PUT ${venue}`, VENUE_INPUT],
    ['reason', LENGTHS.note, 'POST /awards', { customerCode, points: 1 }],
    ['text', LENGTHS.review, `POST ${venue}/reviews`, { stars: 1 }],
    ['reply', LENGTHS.reply, 'PUT /reviews/any/reply', {}],
    ['title', LENGTHS.broadcastTitle, `POST ${venue}/broadcasts`, broadcast],
    ['body', LENGTHS.broadcastBody, `POST ${venue}/broadcasts`, broadcast],
  ])('%s past its length is refused by name', async (field, { max }, line, rest) => {
    const [method, path] = line.split(' ');
    for (const text of ['x'.repeat(max + 1), '👩‍🍳'.repeat(5000), `e${'\u0301'.repeat(30_000)}`]) {
      const { status, body } = await call(url + path, owner.token, method, {
        ...rest,
        [field]: text,
      });
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
  });

  test.each([
    ['hours', Array(20_000).fill({})],
    ['categories', Array(30_000).fill(0)],
    ['photoIds', Array(15_000).fill('a')],
  ])('a list of %s that fills the body is refused by its length alone', async (field, list) => {
    const { status, body } = await call(url + venue, owner.token, 'PUT', {
      ...VENUE_INPUT,
      [field]: list,
    });
    expect([status, body.problems[field].values]).toEqual([400, { limit: LIMITS.listItems }]);
  });

  /** The till's work is sent after the whole burst, and must not queue behind it. */
  async function expectTillToOvertake(burst: Promise<{ status: number }>[]) {
    let finished = 0;
    for (const request of burst) void request.then(() => finished++);
    await Promise.race(burst);
    for (let sale = 0; sale < 3; sale++) {
      expect((await call(`${url}/customers/${customer.publicCode}`, owner.token)).status).toBe(200);
      expect((await transfer(url)).status).toBe(201);
    }
    expect(finished).toBeLessThan(burst.length);
    expect(new Set((await Promise.all(burst)).map(({ status }) => status))).toEqual(new Set([201]));
  }

  test('a burst of sign-ups does not stall the till', async () => {
    const signUp = (_: unknown, index: number) =>
      call(`${url}/auth/accounts`, '', 'POST', {
        email: `guest${index}@example.com`,
        password: 'a long password',
      });
    await expectTillToOvertake(Array.from({ length: 100 }, signUp));
  });

  test('a burst of large photos does not stall the till', async () => {
    const raw = { width: 2400, height: 1800, channels: 3 } as const;
    const photo = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
      .jpeg({ quality: 92 })
      .toBuffer();
    expect(photo.length).toBeGreaterThan(3 * MEGABYTE);
    const product = await call(`${url}${venue}/products`, owner.token, 'POST', {
      name: 'Cake',
      description: '',
    });
    const path = `${venue}/products/${product.body.id}/photo`;
    await expectTillToOvertake(Array.from({ length: 40 }, () => upload(photo, path)));
  });
});
