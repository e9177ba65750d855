import { describe, expect, test } from 'vitest';
import { addVenue, VENUE_INPUT } from './support/fixtures';
import { refusal, startService } from './support/service';

const { person, merchant, operator, database } = await startService();

const toReview = (id: string) => operator(`select edited from venues_to_review where id = '${id}'`);

async function register(input: object = {}) {
  const owner = await person();
  const answer = await owner.post('/venues', { ...VENUE_INPUT, ...input });
  return { ...answer, owner, path: `/venues/${answer.body.id}` };
}

describe('registering', () => {
  test('makes a pending venue, whatever the body claims', async () => {
    const { status, body, owner } = await register({
      name: '  Bar Aurora ',
      status: 'approved',
      rating: 5,
      ratingCount: 9,
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      name: 'Bar Aurora',
      status: 'pending',
      timeZone: 'Europe/Rome',
      rating: null,
      ratingCount: 0,
      registered: true,
      operatorNote: null,
    });
    expect((await owner.get('/me')).body.venueId).toBe(body.id);
    expect(await toReview(body.id)).toEqual([{ edited: 0 }]);
  });

  test('gives an account one venue, also when requests race', async () => {
    const owner = await person();
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => owner.post('/venues', VENUE_INPUT)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(409)]);
    expect(await owner.post('/venues', VENUE_INPUT)).toMatchObject(
      refusal(409, 'already_has_venue'),
    );
  });

  test.each([
    [{ phone: '06 6988 1234' }, '+390669881234'],
    [{ phone: '(0039) 06-6988.1234' }, '+390669881234'],
    [{ phone: '2901 2345', lat: -34.9, lon: -56.18 }, '+59829012345'],
    [{ phone: '+43 512 123456' }, '+43512123456'],
    [{ phone: '  ' }, null],
  ])('reads %o as dialled at the pin', async (input, stored) => {
    expect((await register(input)).body.phone).toBe(stored);
  });

  test.each([
    ['phone', '0461'],
    ['phone', 'call us'],
    ['name', '   '],
    ['name', 'a'.repeat(81)],
    ['name', 'Bar\0'],
    ['lat', 91],
    ['lon', '12'],
    ['categories', []],
    ['categories', ['keto']],
    ['dedicated', ['vegan']],
    ['hours', [{ day: 1, open: '7', close: '12:00' }]],
    [
      'hours',
      [
        { day: 6, open: '18:00', close: '02:00' },
        { day: 0, open: '01:00', close: '12:00' },
      ],
    ],
  ])('refuses %s %j under its field, and stores nothing', async (field, value) => {
    const { status, body, owner } = await register({ [field]: value });
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual([field]);
    expect((await owner.get('/me')).body.venueId).toBeNull();
  });

  test('counts an emoji as one character, and keeps text as typed', async () => {
    const name = `${'a'.repeat(79)}👩‍🍳`;
    const description = `<b>'); drop table venues; --</b>\n"Caffè"`;
    expect((await register({ name, description })).body).toMatchObject({ name, description });
  });
});

describe('who may see and change a venue', () => {
  const ownerCalls = (path: string) =>
    [
      ['put', path, VENUE_INPUT],
      ['post', `${path}/photos`],
      ['put', `${path}/photos`, { photoIds: [] }],
      ['delete', `${path}/photos/any`],
      ['post', `${path}/products`, { name: 'Cornetto' }],
      ['put', `${path}/products/any`, { name: 'Cornetto' }],
      ['delete', `${path}/products/any`],
      ['post', `${path}/products/any/photo`],
      ['delete', `${path}/products/any/photo`],
    ] as const;

  test.each(['pending', 'suspended'] as const)('a %s one is its owner’s alone', async (status) => {
    const [owner, rival] = [await merchant({}, status), await merchant()];
    const path = `/venues/${owner.venueId}`;
    for (const [method, url, body] of [['get', path] as const, ...ownerCalls(path)]) {
      expect(await rival[method](url, body), url).toMatchObject(refusal(404, 'not_found'));
    }
    expect(await owner.put(path, VENUE_INPUT)).toMatchObject({ status: 200, body: { status } });
  });

  test('others read an approved one or a listing, but cannot change it', async () => {
    const rival = await merchant();
    for (const id of [(await merchant()).venueId, await addVenue(database, null)]) {
      expect((await rival.get(`/venues/${id}`)).body).not.toHaveProperty('operatorNote');
      for (const [method, url, body] of ownerCalls(`/venues/${id}`)) {
        expect(await rival[method](url, body), url).toMatchObject(refusal(403, 'not_owner'));
      }
    }
  });
});

describe('editing', () => {
  test('takes a fetched venue back unchanged, with no new review', async () => {
    const { owner, path, body } = await register({
      phone: '06 6988 1234',
      lat: 41.902812345678,
      osmId: 'node/1',
      dedicated: ['traditional'],
    });
    await operator(`update venues set status = 'approved' where id = '${body.id}'`);
    const fetched = (await owner.get(path)).body;
    expect((await owner.put(path, fetched)).body).toEqual(fetched);
    await owner.put(path, { ...fetched, description: 'New oven', features: ['wifi'] });
    expect(await toReview(body.id)).toEqual([]);
  });

  test.each([{ name: 'Bar Nuovo' }, { address: 'Via Nuova 1' }, { lat: 41.91 }, { lon: 12.5 }])(
    '%o keeps it live and asks for a review, which a later edit cannot take back',
    async (change) => {
      const owner = await merchant();
      const edit = () => owner.put(`/venues/${owner.venueId}`, { ...VENUE_INPUT, ...change });
      await edit();
      expect((await edit()).body).toMatchObject({
        ...change,
        status: 'approved',
        editedSinceReview: true,
      });
      expect(await toReview(owner.venueId)).toEqual([{ edited: 1 }]);
      await operator(
        `update venues set status = 'approved', approved_version = 2 where id = '${owner.venueId}'`,
      );
      expect(await toReview(owner.venueId)).toEqual([]);
    },
  );

  test('moves the time zone with the pin', async () => {
    const owner = await merchant();
    const moved = { ...VENUE_INPUT, lat: -34.9, lon: -56.18 };
    expect((await owner.put(`/venues/${owner.venueId}`, moved)).body.timeZone).toBe(
      'America/Montevideo',
    );
  });

  test('changes the claimed listing only while pending', async () => {
    const { owner, path, body } = await register({ osmId: 'node/4' });
    const claim = async (osmId: string | null) =>
      (await owner.put(path, { ...VENUE_INPUT, osmId })).body.osmId;
    expect(await claim(null)).toBeNull();
    expect(await claim('node/2')).toBe('node/2');
    for (const status of ['approved', 'suspended']) {
      await operator(
        `update venues set status = '${status}', approved_version = 3 where id = '${body.id}'`,
      );
      expect([await claim('node/3'), await claim(null)]).toEqual(['node/2', 'node/2']);
    }
  });
});

describe('products', () => {
  test('are added, edited and deleted, and keep their order', async () => {
    const owner = await merchant({}, 'pending');
    const path = `/venues/${owner.venueId}/products`;
    const add = async (name: string) => (await owner.post(path, { name })).body;
    const [first, second] = [await add('Cornetto'), await add('Strudel')];
    expect(first).toMatchObject({ description: '', photoUrl: null });
    expect((await owner.delete(`${path}/${first.id}`)).status).toBe(204);
    await add('Krapfen');
    await owner.put(`${path}/${second.id}`, { ...second, description: 'With apples' });
    expect((await owner.get(`/venues/${owner.venueId}`)).body.products).toMatchObject([
      { name: 'Strudel', description: 'With apples' },
      { name: 'Krapfen' },
    ]);
    expect(await owner.delete(`${path}/${first.id}`)).toMatchObject(refusal(404, 'not_found'));
  });

  test('cannot be reached through another venue’s path', async () => {
    const [owner, rival] = [await merchant(), await merchant()];
    const { body } = await owner.post(`/venues/${owner.venueId}/products`, { name: 'Cornetto' });
    const path = `/venues/${rival.venueId}/products/${body.id}`;
    for (const answer of [await rival.put(path, { name: 'Stale' }), await rival.delete(path)]) {
      expect(answer).toMatchObject(refusal(404, 'not_found'));
    }
  });

  test('stop at 100, also when requests race', async () => {
    const owner = await merchant();
    const answers = await Promise.all(
      Array.from({ length: 106 }, (_, n) =>
        owner.post(`/venues/${owner.venueId}/products`, { name: `Cake ${n}` }),
      ),
    );
    expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
      Array(6).fill(refusal(409, 'limit_reached')),
    );
  });
});
