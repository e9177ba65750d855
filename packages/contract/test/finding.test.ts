import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATEGORIES, findAmong, NAME_BIT, nameKey, nameTest, shownRating, TAGS } from '../src';
import { anyMoment, bruteForce, filtersNear, venueNear, withTiesAsSets } from './brute-force';

const MILAN = { lat: 45.4642, lon: 9.19 };

test('every tag still has a bit of its own in a 32-bit integer', () => {
  expect(NAME_BIT).toBe(2 ** (TAGS.length + CATEGORIES.length + 1));
});

test('narrowing a saved list gives what brute force gives', () => {
  const venues = fc.array(venueNear(MILAN), { maxLength: 60, size: 'max' }).map((list) =>
    list.map((venue, index) => ({
      ...venue,
      id: `v${index}`,
      address: '',
      timeZone: 'Europe/Rome',
      rating: shownRating(venue.ratingSum, venue.ratingCount),
      openNow: null,
      registered: true,
      photoUrl: null,
    })),
  );
  fc.assert(
    fc.property(venues, filtersNear(MILAN), anyMoment, (saved, filters, now) => {
      const expected = bruteForce(saved, filters, now);
      const page = findAmong(saved, filters, now);
      expect(page.venues.map(({ id }) => id)).toEqual(expected.ids);
      expect(page).toMatchObject(expected.counts);
      expect(withTiesAsSets(page.loosen)).toEqual(withTiesAsSets(expected.loosen));
    }),
    { numRuns: 300 },
  );
});

test.each([
  ["L'Angolo", 'langolo', true],
  ["L'Angolo", 'l angolo', true],
  ['Langolo', 'l’angolo', true],
  ['Bäckerei Weiß', 'backerei weiss', true],
  ['Pane & Caffè', 'pane caffe', true],
  ['100% Bio', '%', true],
  ['Bar Tazza', 'art', false],
  ['Bar Tazza', 'b_r', false],
])('%j searched as %j: %s', (name, typed, fits) => {
  expect(nameTest(typed)(nameKey(name))).toBe(fits);
});
