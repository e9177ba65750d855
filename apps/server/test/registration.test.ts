import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withVenuePreview } from '../src/venues/link-preview';
import { addVenue, ROME, VENUE_INPUT } from './support/fixtures';
import { photoForm, plainPhoto } from './support/sample-data';
import { refusal, setClock, startService, type Merchant } from './support/service';

const { person, merchant, operator, database, client } = await startService();
const guest = client();
const jpeg = await plainPhoto().jpeg().toBuffer();

const pathOf = (owner: Merchant) => `/venues/${owner.venueId}`;
const read = async (owner: Merchant) => (await owner.get(pathOf(owner))).body;
const save = (owner: Merchant, changes: object) =>
  owner.put(pathOf(owner), { ...VENUE_INPUT, ...changes });
const set = (owner: Merchant, columns: string) =>
  operator(`update venues set ${columns} where id = '${owner.venueId}'`);
const approve = (owner: Merchant, version?: number) =>
  set(owner, `status = 'approved'${version ? `, approved_version = ${version}` : ''}`);
const inView = async (owner: Merchant) =>
  (await operator(`select * from venues_to_review where id = '${owner.venueId}'`))[0];

const STALE = 'not the venue’s current version';

describe('a save', () => {
  test('from a stale form is refused, and changes nothing', async () => {
    const owner = await merchant({ categories: ['traditional', 'gluten-free'] });
    const onBothDevices = await read(owner);
    const first = await owner.put(pathOf(owner), { ...onBothDevices, categories: ['traditional'] });
    expect([onBothDevices.version, first.body.version]).toEqual([1, 2]);
    expect(
      await owner.put(pathOf(owner), { ...onBothDevices, phone: '06 6988 1234' }),
    ).toMatchObject(refusal(409, 'changed_elsewhere'));
    expect(await read(owner)).toEqual(first.body);
  });

  test('wins alone among those that race from one version', async () => {
    const owner = await merchant();
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map((n) => save(owner, { version: 1, description: `Try ${n}` })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  const NEW_FIELDS = {
    specialDays: [{ from: '2099-08-01', to: '2099-08-23', intervals: [], note: 'Ferie' }],
    earning: 'A point for each euro',
    awardPresets: [5, 10],
    contactName: 'Elena Rossi',
    businessNumber: 'IT01234567890',
  };

  test('keeps the new fields that it leaves out, and clears those that are null or blank', async () => {
    const owner = await merchant(NEW_FIELDS);
    expect((await save(owner, { description: 'From an old app' })).body).toMatchObject(NEW_FIELDS);
    const cleared = {
      specialDays: [],
      earning: null,
      awardPresets: [],
      contactName: null,
      businessNumber: null,
    };
    expect(
      (await save(owner, { ...cleared, awardPresets: null, earning: ' ' })).body,
    ).toMatchObject(cleared);
  });

  test('shows its private fields to the owner alone', async () => {
    const owner = await merchant(NEW_FIELDS);
    const { checkCode } = await read(owner);
    expect(checkCode).toMatch(/^\d{6}$/);
    for (const viewer of [guest, await person()]) {
      const { body } = await viewer.get(pathOf(owner));
      expect(body).toMatchObject({
        earning: NEW_FIELDS.earning,
        following: false,
        saved: false,
        myPoints: 0,
      });
      for (const field of ['contactName', 'businessNumber', 'checkCode', 'claim']) {
        expect(body).not.toHaveProperty(field);
      }
    }
  });

  test.each([
    ['awardPresets', [1, 2, 3, 4, 5]],
    ['awardPresets', [101]],
    ['earning', 'a'.repeat(141)],
    ['features', ['gluten-kept-apart']],
  ])('with %s %j is refused', async (field, value) => {
    const { status, body } = await save(await merchant(), { [field]: value });
    expect(status).toBe(400);
    expect(Object.keys(body.fields)[0]).toMatch(field);
  });

  test('takes 30 special days that are not past on the venue’s calendar', async () => {
    setClock('2027-03-02T23:30:00Z');
    const owner = await merchant();
    const closed = (first: number, count: number) =>
      Array.from({ length: count }, (_, day) => {
        const date = new Date(Date.UTC(2027, 2, first + day)).toISOString().slice(0, 10);
        return { from: date, to: date, intervals: [] };
      });
    // In Rome it is the 3rd. The night after the 2nd may still be running.
    expect((await save(owner, { specialDays: closed(1, 32) })).body.specialDays).toEqual(
      closed(2, 31),
    );
    expect((await save(owner, { specialDays: closed(3, 31) })).body.fields).toHaveProperty(
      'specialDays',
    );
  });
});

describe('an approval', () => {
  test('is of the version that the operator read', async () => {
    const owner = await merchant({}, 'pending');
    expect(await inView(owner)).toMatchObject({ version: 1 });
    await save(owner, { name: 'Another Bar', osmId: 'node/rival' });
    for (const version of [undefined, 1, 3])
      await expect(approve(owner, version)).rejects.toThrow(STALE);
    await expect(set(owner, 'approved_version = 2')).rejects.toThrow('together with status');
    expect((await read(owner)).status).toBe('pending');
    await approve(owner, 2);
    expect((await read(owner)).status).toBe('approved');
  });

  test('never lands on an edit that raced with it', async () => {
    for (let round = 0; round < 10; round++) {
      const owner = await merchant({}, 'pending');
      await Promise.allSettled([approve(owner, 1), save(owner, { name: 'Unread' })]);
      const [row] = await operator(
        `select approved_name from venues where id = '${owner.venueId}'`,
      );
      expect(row?.approved_name).not.toBe('Unread');
      expect(await inView(owner)).toMatchObject({ version: 2, edited: 1 });
    }
  });

  test.each([
    [{ name: 'Bar Nuovo' }, 'name was Bar Esempio'],
    [{ lat: ROME.lat + 0.001 }, 'pin moved 111 m'],
    [{ dedicated: ['gluten-free'] }, 'dedicated was []'],
    [
      { features: ['gluten-kept-apart'], phone: '06 6988 1234' },
      'phone was empty; features was []',
    ],
  ])('is needed again after %o, live or suspended', async (change, changes) => {
    for (const status of ['approved', 'suspended']) {
      const categories = ['gluten-free'];
      const owner = await merchant({ categories });
      await set(owner, `status = '${status}'`);
      await save(owner, { categories, ...change });
      expect(await inView(owner)).toMatchObject({ status, version: 2, edited: 1, changes });
      await expect(approve(owner)).rejects.toThrow(STALE);
      await approve(owner, 2);
      expect(await inView(owner)).toBeUndefined();
    }
  });

  test('is not needed again for "Closed today", a photo or a product', async () => {
    const owner = await merchant();
    await set(owner, "status = 'suspended'");
    await save(owner, { specialDays: [{ from: '2099-01-01', to: '2099-01-01', intervals: [] }] });
    await owner.post(`${pathOf(owner)}/photos`, photoForm(jpeg));
    await owner.post(`${pathOf(owner)}/products`, { name: 'Cornetto' });
    expect(await inView(owner)).toBeUndefined();
    await approve(owner);
    expect((await read(owner)).status).toBe('approved');
  });

  test('reads a stranger’s text on one line', async () => {
    const owner = await merchant({ description: 'Nice\nlisting_phone = +39000' }, 'pending');
    expect((await inView(owner))?.description).toBe('Nice listing_phone = +39000');
  });
});

describe('the exchange', () => {
  test('counts each change to photos and products as an edit, and no save that changes nothing', async () => {
    const owner = await merchant({}, 'pending');
    const path = pathOf(owner);
    let version = 1;
    async function expectEdit(action: () => ReturnType<Merchant['post']>, isEdit = true) {
      await set(owner, "status = 'pending'");
      const { body } = await action();
      expect(await inView(owner)).toMatchObject({
        edited: Number(isEdit),
        version: isEdit ? ++version : version,
      });
      return body;
    }
    const first = await expectEdit(() => owner.post(`${path}/photos`, photoForm(jpeg)));
    const second = await expectEdit(() => owner.post(`${path}/photos`, photoForm(jpeg)));
    await expectEdit(() => owner.put(`${path}/photos`, { photoIds: [first.id] }), false);
    await expectEdit(() => owner.put(`${path}/photos`, { photoIds: [second.id] }));
    await expectEdit(() => owner.delete(`${path}/photos/${first.id}`));
    const product = await expectEdit(() => owner.post(`${path}/products`, { name: 'Cornetto' }));
    const productPath = `${path}/products/${product.id}`;
    await expectEdit(() => owner.put(productPath, product), false);
    await expectEdit(() => owner.put(productPath, { ...product, categories: ['vegan'] }));
    await expectEdit(() => owner.post(`${productPath}/photo`, photoForm(jpeg)));
    await expectEdit(() => owner.delete(productPath));
    await expectEdit(() => save(owner, {}), false);
  });

  test('reaches the owner’s inbox at each step, and "Send again" answers', async () => {
    const owner = await merchant({}, 'pending');
    const { cursor } = (await owner.get('/push')).body;
    const sendBack = () => set(owner, "status = 'pending', operator_note = 'Add a photo'");
    await sendBack();
    expect((await owner.post(`${pathOf(owner)}/submit`)).body.editedSinceReview).toBe(true);
    expect(await inView(owner)).toMatchObject({ edited: 1, version: 1 });
    await sendBack();
    await approve(owner);
    await approve(owner);
    await owner.post(`${pathOf(owner)}/submit`);
    expect(await inView(owner)).toBeUndefined();
    await save(owner, { name: 'Bar Nuovo' });
    await approve(owner, 2);
    await set(owner, "operator_note = 'Welcome'");
    await set(owner, "status = 'suspended', operator_note = NULL");

    const told = [
      { notice: 'venue_sent_back', note: 'Add a photo', body: 'Add a photo' },
      { notice: 'venue_sent_back', note: 'Add a photo' },
      { notice: 'venue_approved', note: null, title: 'Your venue is live' },
      { notice: 'changes_approved', note: null },
      { notice: 'operator_note', note: 'Welcome' },
      { notice: 'venue_suspended', note: null },
    ];
    expect((await owner.get('/inbox')).body.messages.reverse()).toMatchObject(told);
    expect((await owner.get(`/push?cursor=${cursor}`)).body.events).toMatchObject(
      told.map((message) => ({ message })),
    );
    expect((await owner.get(`${pathOf(owner)}/broadcasts`)).body.broadcasts).toEqual([]);
  });

  test.each(['suspended', 'pending'])(
    'keeps the new name of a venue that is %s from its customers',
    async (status) => {
      const [owner, customer] = [await merchant(), await person()];
      const path = pathOf(owner);
      await customer.put(`${path}/follow`);
      await customer.post(`${path}/reviews`, { stars: 3, text: 'Fair enough, really' });
      await owner.post('/awards', { customerCode: customer.publicCode, points: 5 });
      await owner.post(`${path}/broadcasts`, { kind: 'news', title: 'Hello', body: 'We are open' });
      await set(owner, `status = '${status}'`);
      await save(owner, { name: 'Something rude' });

      for (const list of ['/inbox', '/wallet', '/me/reviews', '/me/places']) {
        const shown = JSON.stringify((await customer.get(list)).body);
        expect(shown, list).toContain('Bar Esempio');
        expect(shown, list).not.toContain('rude');
      }
      expect((await customer.get('/me/reviews')).body.reviews).toMatchObject([{ paused: true }]);
      expect((await customer.delete(`${path}/follow`)).status).toBe(204);
      expect((await customer.get('/me/places')).body.followed).toEqual([]);
    },
  );
});

describe('a listing', () => {
  let nextNode = 0;
  async function addListing(input = {}) {
    const osmId = `node/${++nextNode}`;
    return { osmId, id: await addVenue(database, null, { name: 'Bar Elena', osmId, ...input }) };
  }

  test('is named in a claim, and held from the first approval until it is released', async () => {
    const { id, osmId } = await addListing({ address: 'Via Roma 1' });
    const [owner, rival] = [
      await merchant({ osmId }, 'pending'),
      await merchant({ osmId }, 'pending'),
    ];
    const [late, visitor] = [await merchant({}, 'pending'), await person()];
    await visitor.put(`/venues/${id}/saved`);
    const claim = {
      osmId,
      name: 'Bar Elena',
      address: 'Via Roma 1',
      ...ROME,
      taken: false,
      venueId: null,
    };
    expect((await read(rival)).claim).toEqual(claim);

    await approve(owner);
    expect((await read(owner)).claim).toEqual(claim);
    expect((await read(rival)).claim).toEqual({ ...claim, taken: true, venueId: owner.venueId });
    expect((await visitor.get(`/venues/${id}`)).body).toMatchObject({
      id: owner.venueId,
      saved: true,
    });

    for (const status of ['approved', 'suspended', 'pending']) {
      await set(owner, `status = '${status}'`);
      const taken = refusal(409, 'listing_taken');
      expect(await visitor.post('/venues', { ...VENUE_INPUT, osmId })).toMatchObject(taken);
      expect(await save(late, { osmId })).toMatchObject(taken);
      await expect(approve(rival)).rejects.toThrow('Another venue holds');
    }
    expect((await guest.get(`/venues/${id}`)).body.id).toBe(id);
    expect((await save(rival, { osmId, description: 'Still mine' })).status).toBe(200);
    expect((await save(owner, { osmId: null })).status).toBe(200);
    expect((await save(owner, { osmId })).status).toBe(200);

    await set(owner, 'osm_id = null, held_osm_id = null');
    await approve(rival, 2);
    expect((await guest.get(`/venues/${id}`)).body.id).toBe(rival.venueId);
  });

  test('goes to one of the claims that are approved at once', async () => {
    const { osmId } = await addListing();
    const rivals = await Promise.all([1, 2, 3, 4, 5].map(() => merchant({ osmId }, 'pending')));
    const outcomes = await Promise.allSettled(rivals.map((rival) => approve(rival)));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('is offered for a pin beside it with a like name', async () => {
    const at = (meters: number) => ({ lat: 46.5 + meters / 111_195, lon: 11.35 });
    const far = await addListing({ name: 'Elena', ...at(140) });
    const near = await addListing({ name: 'Caffè Elena', ...at(-20) });
    await addListing({ name: 'Elena', ...at(160) });
    await addListing({ name: 'Elena', lat: 46.5, lon: 11.36 });
    await addListing({ name: 'Bar Maria', ...at(5) });
    const holder = await merchant({ osmId: far.osmId });
    const { body } = await holder.get('/listings/nearby?name=Bar%20Elena&at=46.5,11.35');
    expect(body.businesses).toMatchObject([
      { osmId: near.osmId, address: VENUE_INPUT.address, meters: 20, taken: false, venueId: null },
      { osmId: far.osmId, meters: 140, taken: true, venueId: holder.venueId },
    ]);
  });
});

describe('a menu', () => {
  const dishes = (count: number) =>
    Array.from({ length: count }, (_, n) => ({ name: `Cake ${n}` }));

  test('is added whole and in order, once for a key, or not at all', async () => {
    const owner = await merchant();
    const add = (products: object[], key: string) =>
      owner.post(`${pathOf(owner)}/menu`, { products }, { 'idempotency-key': key });
    await add(dishes(60), 'first');
    expect(await add(dishes(60), 'first')).toMatchObject({
      status: 201,
      body: { products: dishes(60) },
    });
    expect((await add(dishes(41), 'second')).body.message).toContain('room for 40 more');
    expect((await add([{ name: 'Tea' }, { name: '' }], 'third')).status).toBe(400);
    expect((await read(owner)).products).toHaveLength(60);
    expect((await add(dishes(40), 'fourth')).body.products).toMatchObject([
      ...dishes(60),
      ...dishes(40),
    ]);
  });

  test('keeps a product’s diets through a save that leaves them out', async () => {
    const owner = await merchant();
    const path = `${pathOf(owner)}/products`;
    const add = () =>
      owner.post(path, { name: 'Torta', categories: ['vegan'] }, { 'idempotency-key': 'k' });
    const { id } = (await add()).body;
    expect((await owner.put(`${path}/${id}`, { name: 'Torta di riso' })).body.categories).toEqual([
      'vegan',
    ]);
    expect(
      (await owner.put(`${path}/${id}`, { name: 'Torta', categories: ['organic'] })).status,
    ).toBe(400);
    expect((await add()).body.name).toBe('Torta di riso');
    await owner.delete(`${path}/${id}`);
    expect((await add()).body).toEqual({ id });
  });
});

describe('a link’s preview', () => {
  const PAGE = '<html><head><title>App</title></head><body></body></html>';
  const preview = (id: string) => withVenuePreview(database.read, PAGE, id, 'https://example.com');

  test('has the name and the photo, and nothing of a paused venue', async () => {
    const owner = await merchant({ name: 'Pane & "Burro" $&' });
    const { url } = (await owner.post(`${pathOf(owner)}/photos`, photoForm(jpeg))).body;
    const page = await preview(owner.venueId);
    expect(page).toContain(
      '<meta property="og:title" content="Pane &amp; &quot;Burro&quot; $&amp;">',
    );
    expect(page).toContain(`<meta property="og:image" content="https://example.com${url}">`);
    await set(owner, "status = 'suspended'");
    expect([await preview(owner.venueId), await preview('unknown')]).toEqual([null, null]);
  });

  test('keeps any name as text', async () => {
    const owner = await merchant();
    const markup = async () => (await preview(owner.venueId))?.replace(/[^<>"]/g, '');
    const plain = await markup();
    const names = fc.array(fc.constantFrom('<', '>', '"', "'", '$`', '</head>', 'a'), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(names, async (pieces) => {
        await save(owner, { name: pieces.join(''), address: pieces.join('') });
        expect(await markup()).toBe(plain);
      }),
      { numRuns: 30 },
    );
  });
});
