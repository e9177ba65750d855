import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@breakfast/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { VENUE_INPUT } from './support/fixtures';
import { cameraJpeg, HEIC, plainPhoto } from './support/photos';
import { refusal, startService, type Merchant } from './support/service';

const { app, client, merchant, operator } = await startService();
const JPEG = await plainPhoto().jpeg().toBuffer();

const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=cut' };

function form(bytes: Buffer, field = 'photo') {
  const head = `--cut\r\nContent-Disposition: form-data; name="${field}"; filename="cake.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n--cut--\r\n')]);
}

function upload(owner: Merchant, bytes: Buffer = JPEG, path = 'photos', headers = {}) {
  return owner.post(`/venues/${owner.venueId}/${path}`, form(bytes), { ...FORM_TYPE, ...headers });
}

const venueOf = async (owner: Merchant) => (await owner.get(`/venues/${owner.venueId}`)).body;
const storedFor = (owner: Merchant) =>
  operator(`select id from photos where venue_id = '${owner.venueId}'`);

/** Both sizes of an upload, as anyone gets them. */
async function served(bytes: Buffer) {
  const { body } = await upload(await merchant(), bytes);
  return [(await client().get(body.url)).bytes, (await client().get(body.thumbUrl)).bytes] as const;
}

async function colourAt(file: Buffer, left: number, top: number) {
  return [...(await sharp(file).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

const near = (...colour: number[]) => colour.map((value) => expect.closeTo(value, -1.3));

function padded(length: number) {
  return Buffer.concat([JPEG], length);
}

describe('a stored photo', () => {
  // Where a file of each orientation holds the corner that a viewer shows at the top left.
  const CORNERS = ['northwest', 'northeast', 'southeast', 'southwest'];
  test.each(
    [0, 1, 2, 3, 0, 3, 2, 1].map((corner, index) => [index + 1, CORNERS[corner]!] as const),
  )('is upright from EXIF orientation %i', async (orientation, gravity) => {
    const mark = await plainPhoto('red', 20, 20).png().toBuffer();
    const turned = orientation > 4 ? plainPhoto('blue', 48, 64) : plainPhoto('blue', 64, 48);
    const bytes = await turned
      .composite([{ input: mark, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    for (const file of await served(bytes)) {
      expect(await sharp(file).metadata()).toMatchObject({ width: 64, height: 48 });
      expect(await colourAt(file, 4, 4)).toEqual(near(255, 0, 0));
    }
  });

  test('gives away no position, in either size', async () => {
    const bytes = await plainPhoto()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 29/1 53/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 46,29.88N</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const traces = (file: Buffer) => ['Exif', 'GPSLatitude'].filter((text) => file.includes(text));
    expect(traces(bytes)).toHaveLength(2);
    for (const file of await served(bytes)) expect(traces(file)).toEqual([]);
  });

  test.each([
    ['Display P3', () => plainPhoto('#c83c28').withIccProfile('p3').jpeg(), [200, 60, 40]],
    ['16 bits', () => plainPhoto('#c83c28').toColourspace('rgb16').png(), [200, 60, 40]],
    ['grey', () => plainPhoto('#808080').toColourspace('b-w').png(), [128, 128, 128]],
    ['CMYK', () => plainPhoto('white').toColourspace('cmyk').jpeg(), [255, 255, 255]],
    ['transparent', () => plainPhoto('black').ensureAlpha(0).png(), [255, 255, 255]],
  ])('is in sRGB from %s', async (_, make, colour) => {
    const [file] = await served(await make().toBuffer());
    expect(await sharp(file).metadata()).toMatchObject({ space: 'srgb', hasProfile: false });
    expect(await colourAt(file, 9, 9)).toEqual(near(...colour));
  });

  test.each([
    [3000, 4000, [1600, 480]],
    [1, 9000, [1600, 480]],
    [300, 200, [200, 200]],
  ])('of %i × %i is shrunk to fit, and never enlarged', async (width, height, heights) => {
    const files = await served(await plainPhoto('tan', width, height).png().toBuffer());
    const sizes = await Promise.all(files.map((file) => sharp(file).metadata()));
    expect(sizes.map((size) => size.height)).toEqual(heights);
  });

  test('may come from a camera that leaves stray bytes in its files', async () => {
    const scan = JPEG.indexOf('ffda', 0, 'hex');
    const bytes = Buffer.concat([JPEG.subarray(0, scan), Buffer.alloc(3), JPEG.subarray(scan)]);
    expect(await served(bytes)).toEqual(await served(JPEG));
  });

  test('needs no token, may be cached for ever, and is gone once deleted', async () => {
    const owner = await merchant();
    const { body } = await upload(owner);
    expect((await client().get(body.url)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    const rival = await merchant();
    expect((await rival.delete(`/venues/${rival.venueId}/photos/${body.id}`)).status).toBe(404);
    expect((await owner.delete(`/venues/${owner.venueId}/photos/${body.id}`)).status).toBe(204);
    const gone = await client().get(body.thumbUrl);
    expect([gone.status, gone.headers['cache-control']]).toEqual([404, undefined]);
  });
});

describe('an upload', () => {
  const cutShort = (file: Buffer) => file.subarray(0, file.length / 2);
  test.each([
    ['HEIC named cake.jpg', 415, () => HEIC],
    [
      'SVG',
      415,
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['WebP', 415, () => plainPhoto().webp().toBuffer()],
    ['an empty file', 415, () => Buffer.alloc(0)],
    ['a JPEG’s first bytes alone', 415, () => JPEG.subarray(0, 12)],
    ['half a JPEG', 415, () => plainPhoto('tan', 900, 900).jpeg().toBuffer().then(cutShort)],
    ['half a PNG', 415, () => plainPhoto('tan', 900, 900).png().toBuffer().then(cutShort)],
    ['a camera’s 9 MB', 413, cameraJpeg],
    ['a byte over 5 MB', 413, () => padded(LIMITS.photoBytes + 1)],
    ['over 50 megapixels', 413, () => plainPhoto('tan', 7100, 7100).jpeg().toBuffer()],
    ['a strip too long to decode', 413, () => plainPhoto('tan', 20_001, 2).png().toBuffer()],
  ])('of %s is refused with %i, and stores nothing', async (_, status, make) => {
    const owner = await merchant();
    expect(await upload(owner, await make())).toMatchObject(
      refusal(status, status === 413 ? 'too_large' : 'unsupported_type'),
    );
    expect(await storedFor(owner)).toEqual([]);
  });

  test('of exactly 5 MB is taken', async () => {
    expect((await upload(await merchant(), padded(LIMITS.photoBytes))).status).toBe(201);
  });

  test('in the wrong shape says what is expected', async () => {
    const owner = await merchant();
    const path = `/venues/${owner.venueId}/photos`;
    expect(await owner.post(path, { photo: 'x' })).toMatchObject(refusal(415, 'unsupported_type'));
    for (const [body, type] of [
      [form(JPEG, 'file'), FORM_TYPE],
      [form(JPEG).subarray(0, 200), FORM_TYPE],
      ['--cut--\r\n', FORM_TYPE],
      [form(JPEG), { 'content-type': 'multipart/form-data' }],
    ] as const) {
      expect((await owner.post(path, body, type)).body.fields).toHaveProperty('photo');
    }
  });

  test('counts once for its Idempotency-Key', async () => {
    const owner = await merchant();
    const send = (bytes: Buffer) => upload(owner, bytes, 'photos', { 'idempotency-key': 'one' });
    const [first, again] = await Promise.all([send(JPEG), send(JPEG)]);
    expect(again).toMatchObject({ status: 201, body: first.body });
    expect(await send(padded(9000))).toMatchObject(refusal(409, 'key_reused'));
    expect(await storedFor(owner)).toHaveLength(1);
  });

  test('that is abandoned, while read or while waiting, gives up its turn', async () => {
    const owner = await merchant();
    const address = await app.listen({ host: '127.0.0.1', port: 0 });
    const headers = { ...FORM_TYPE, authorization: `Bearer ${owner.token}` };
    const started = await Promise.all(
      Array.from({ length: 60 }, async () => {
        const sending = request(`${address}/venues/${owner.venueId}/photos`, {
          method: 'POST',
          headers: { ...headers, expect: '100-continue' },
        }).on('error', () => undefined);
        await once(sending, 'continue');
        await new Promise((resolve) => sending.write(form(JPEG).subarray(0, 200), resolve));
        return sending;
      }),
    );
    expect((await owner.get('/me')).status).toBe(200);
    for (const sending of started.reverse()) sending.destroy();
    expect((await upload(owner)).status).toBe(201);
    expect(await storedFor(owner)).toHaveLength(1);
  });
});

describe('the gallery', () => {
  test('stops at 20 when uploads race, and products’ photos do not count', async () => {
    const owner = await merchant({}, 'pending');
    const answers = await Promise.all(Array.from({ length: 30 }, () => upload(owner)));
    expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
      Array(10).fill(refusal(409, 'limit_reached')),
    );
    const product = await owner.post(`/venues/${owner.venueId}/products`, { name: 'Strudel' });
    expect((await upload(owner, JPEG, `products/${product.body.id}/photo`)).status).toBe(201);
    expect((await venueOf(owner)).photos).toHaveLength(20);
  });

  test('keeps its order and its cover through any adding, moving and deleting', async () => {
    const change = fc.tuple(fc.constantFrom('add', 'add', 'move', 'edit', 'delete'), fc.nat());
    const run = fc.asyncProperty(fc.array(change, { minLength: 6 }), async (changes) => {
      const owner = await merchant();
      const path = `/venues/${owner.venueId}`;
      let ids: string[] = [];
      for (const [kind, pick] of changes) {
        const id = ids[pick % ids.length];
        const others = ids.filter((other) => other !== id);
        if (kind === 'add' || !id) {
          ids = [...ids, (await upload(owner)).body.id];
        } else if (kind === 'move') {
          ids = [id, ...others];
          await owner.put(`${path}/photos`, { photoIds: [id] });
        } else if (kind === 'edit') {
          ids = [...others, id];
          await owner.put(path, { ...VENUE_INPUT, photoIds: ids });
        } else {
          ids = others;
          await owner.delete(`${path}/photos/${id}`);
        }
        const { photos, photoUrl } = await venueOf(owner);
        expect(photos).toMatchObject(ids.map((each) => ({ id: each })));
        expect(photoUrl).toBe(photos[0]?.thumbUrl ?? null);
      }
    });
    await fc.assert(run, { numRuns: 12 });
  });

  test('takes no other venue’s photo, and the rest of that edit is undone', async () => {
    const owner = await merchant();
    const photoIds = [(await upload(await merchant())).body.id];
    const edit = { ...VENUE_INPUT, name: 'Changed', photoIds };
    expect((await owner.put(`/venues/${owner.venueId}`, edit)).body.fields).toHaveProperty(
      'photoIds',
    );
    expect(await venueOf(owner)).toMatchObject({ name: VENUE_INPUT.name, photos: [] });
  });
});

test('a product’s photo is replaced and deleted without leaving files behind', async () => {
  const owner = await merchant();
  const { body } = await owner.post(`/venues/${owner.venueId}/products`, { name: 'Strudel' });
  const path = `products/${body.id}`;
  await upload(owner, JPEG, `${path}/photo`);
  const replaced = (await upload(owner, JPEG, `${path}/photo`)).body;
  await upload(owner, HEIC, `${path}/photo`);
  expect(await venueOf(owner)).toMatchObject({ photoUrl: null, photos: [], products: [replaced] });
  expect(await storedFor(owner)).toHaveLength(1);
  await owner.delete(`/venues/${owner.venueId}/${path}/photo`);
  expect(await storedFor(owner)).toEqual([]);
  await upload(owner, JPEG, `${path}/photo`);
  await owner.delete(`/venues/${owner.venueId}/${path}`);
  expect(await storedFor(owner)).toEqual([]);
});
