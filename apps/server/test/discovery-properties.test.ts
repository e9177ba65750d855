import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bruteForce, withTiesAsSets } from '../../../packages/contract/test/brute-force';
import { searchNear, venueNear } from '../../../packages/contract/test/generators';
import type { Handle } from '../src/db/handle';
import { lastingSummary } from '../src/discovery/summary';
import { newId } from '../src/random';
import { setClock, startService } from './support/service';

const { database, person, operator } = await startService();

const CENTRES = {
  Milan: { lat: 45.4642, lon: 9.19 },
  'the antimeridian': { lat: -16.8, lon: 180 },
  'the North Pole': { lat: 89.9, lon: 30 },
  'the edge of the South Pole': { lat: -89.75, lon: -179 },
};

type Invented = ReturnType<typeof venueNear> extends fc.Arbitrary<infer Venue> ? Venue : never;

/** Writes as the console could, so that every kind of change must reach the index by itself. */
async function store(tx: Handle, id: string, venue: Invented) {
  await tx
    .insertInto('venues')
    .values({
      id,
      status: 'approved',
      registered: venue.registered ? 1 : 0,
      name: venue.name,
      address: 'Here',
      description: '',
      lat: venue.lat,
      lon: venue.lon,
      time_zone: venue.timeZone,
      categories: JSON.stringify(venue.categories),
      dedicated: JSON.stringify(venue.dedicated),
      features: JSON.stringify(venue.features),
      hours: JSON.stringify(venue.hours),
      special_days: JSON.stringify(venue.specialDays),
      listing_details: venue.listing && JSON.stringify(venue.listing),
      rating_sum: venue.ratingSum,
      rating_count: venue.ratingCount,
      created_at: 0,
    })
    .execute();
  await replaceProducts(tx, id, venue.products);
}

async function replaceProducts(tx: Handle, venue_id: string, products: Invented['products']) {
  await tx.deleteFrom('products').where('venue_id', '=', venue_id).execute();
  const rows = products.map(({ name, categories }, position) => ({
    id: newId(),
    venue_id,
    position,
    name,
    description: '',
    categories: JSON.stringify(categories),
  }));
  if (rows.length > 0) await tx.insertInto('products').values(rows).execute();
}

async function readVisible(tx: Handle) {
  const rows = await tx.selectFrom('venues').selectAll().where('status', '=', 'approved').execute();
  const products = await tx.selectFrom('products').selectAll().orderBy('position').execute();
  return rows.map((row) => ({
    ...lastingSummary(row),
    products: products
      .filter(({ venue_id }) => venue_id === row.id)
      .map(({ name, categories }) => ({ name, categories: JSON.parse(categories) })),
  }));
}

const CHANGES = {
  async replace(tx: Handle, id: string, venue: Invented) {
    await replaceProducts(tx, id, []);
    await tx.deleteFrom('venues').where('id', '=', id).execute();
    await store(tx, id, venue);
  },
  move: (tx: Handle, id: string, { lat, lon }: Invented) =>
    tx.updateTable('venues').set({ lat, lon }).where('id', '=', id).execute(),
  suspend: (tx: Handle, id: string) =>
    tx.updateTable('venues').set({ status: 'suspended' }).where('id', '=', id).execute(),
};

test.each(Object.entries(CENTRES))('around %s, answers equal brute force', async (_, centre) => {
  await operator('delete from products');
  await operator('delete from venues');
  // Two thirds share one latitude, which fills a band with several blocks.
  const venues = fc
    .sample(venueNear(centre), 450)
    .map((venue, index) => (index % 3 === 0 ? venue : { ...venue, lat: centre.lat }));
  const ids = venues.map(() => newId());
  await database.write(async (tx) => {
    for (const [index, venue] of venues.entries()) await store(tx, ids[index], venue);
  });

  // Each run first edits a venue, so that the index is compared after many changes too.
  const edit = fc.record({
    id: fc.constantFrom(...ids),
    venue: venueNear(centre),
    change: fc.constantFrom(...Object.values(CHANGES)),
  });
  const limits = fc.constantFrom(5, 20, 50);
  await fc.assert(
    fc.asyncProperty(
      edit,
      searchNear(centre),
      limits,
      async ({ id, venue, change }, { filters, now }, limit) => {
        setClock(now);
        const visitor = await person();
        const visible = await database.write(async (tx) => {
          await change(tx, id, venue);
          return readVisible(tx);
        });
        const expected = bruteForce(visible, filters, now);
        const query = new URLSearchParams(
          Object.entries({ ...filters, limit }).filter(([, value]) => value !== null) as never,
        );

        const found = [];
        for (let cursor = ''; cursor !== null;) {
          const { body } = await visitor.get(`/venues?${query}${cursor && `&cursor=${cursor}`}`);
          expect(body).toMatchObject(expected.counts);
          expect(withTiesAsSets(body.loosen)).toEqual(withTiesAsSets(expected.loosen));
          expect(body.closest).toEqual(expected.closest);
          expect(body.venues).toHaveLength(Math.min(limit, expected.venues.length - found.length));
          found.push(...body.venues);
          expect(body.next === null).toBe(found.length === expected.venues.length);
          cursor = body.next;
        }
        expect(found).toEqual(expected.venues);
        const { pins } = (await visitor.get(`/venues/pins?${query}`)).body;
        expect(pins.sort()).toEqual(found.map(({ id, lat, lon }) => [id, lat, lon]).sort());
      },
    ),
    { numRuns: 60 },
  );
});
