import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anyMoment,
  bruteForce,
  filtersNear,
  venueNear,
  withTiesAsSets,
} from '../../../packages/contract/test/brute-force';
import { newId } from '../src/random';
import { profileColumns, toSummary } from '../src/venues/rows';
import { setClock, startService } from './support/service';

const { database, person, operator } = await startService();

const CENTRES = {
  Milan: { lat: 45.4642, lon: 9.19 },
  'the antimeridian': { lat: -16.8, lon: 180 },
  'the North Pole': { lat: 89.9, lon: 30 },
  'the edge of the South Pole': { lat: -89.75, lon: -179 },
};

function columns({ ratingSum, ratingCount, ...venue }) {
  const profile = { ...venue, address: 'Here', description: '', phone: null, osmId: null };
  return { ...profileColumns(profile as never), rating_sum: ratingSum, rating_count: ratingCount };
}

test.each(Object.entries(CENTRES))('around %s, answers equal brute force', async (_, centre) => {
  await operator('delete from venues');
  const standing = { registered: 1, status: 'approved', created_at: 0 } as const;
  // Two thirds share one latitude, which fills a band with several blocks.
  const rows = fc
    .sample(venueNear(centre), 450)
    .map((venue, index) => (index % 3 === 0 ? venue : { ...venue, lat: centre.lat }))
    .map((venue) => ({ id: newId(), ...standing, ...columns(venue) }));
  await database.write((tx) => tx.insertInto('venues').values(rows).execute());

  // Each run first edits a venue, so that the index is compared after many changes too.
  const edit = fc.record({
    row: fc.constantFrom(...rows),
    venue: venueNear(centre),
    status: fc.constantFrom('approved', 'approved', 'suspended'),
  });
  const limits = fc.constantFrom(5, 20, 50);
  await fc.assert(
    fc.asyncProperty(
      edit,
      filtersNear(centre),
      limits,
      anyMoment,
      async (change, filters, limit, now) => {
        setClock(now);
        const visitor = await person();
        const stored = await database.write(async (tx) => {
          const values = { ...columns(change.venue), status: change.status };
          await tx.updateTable('venues').set(values).where('id', '=', change.row.id).execute();
          return tx.selectFrom('venues').selectAll().where('status', '=', 'approved').execute();
        });
        const summaries = stored.map((row) => toSummary(row, now));
        const expected = bruteForce(summaries, filters, now);
        const query = new URLSearchParams({ ...filters, q: filters.q ?? '', limit } as never);

        const found = [];
        for (let cursor = ''; cursor !== null;) {
          const { body } = await visitor.get(`/venues?${query}${cursor && `&cursor=${cursor}`}`);
          expect(body).toMatchObject(expected.counts);
          expect(withTiesAsSets(body.loosen)).toEqual(withTiesAsSets(expected.loosen));
          expect(body.venues).toHaveLength(Math.min(limit, expected.ids.length - found.length));
          found.push(...body.venues);
          expect(body.next === null).toBe(found.length === expected.ids.length);
          cursor = body.next;
        }
        expect(found).toEqual(expected.ids.map((id) => summaries.find((venue) => venue.id === id)));
        const { pins } = (await visitor.get(`/venues/pins?${query}`)).body;
        expect(pins.sort()).toEqual(found.map(({ id, lat, lon }) => [id, lat, lon]).sort());
      },
    ),
    { numRuns: 40 },
  );
});
