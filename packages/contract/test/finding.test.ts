import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findAmong,
  fittingDishes,
  hasWords,
  nameKey,
  shownRating,
  TRAIT_COUNT,
  typedWords,
} from '../src';
import { bruteForce, withTiesAsSets } from './brute-force';
import { searchNear, venueNear } from './generators';

const MILAN = { lat: 45.4642, lon: 9.19 };

test('every trait still has a bit of its own in a small integer', () => {
  expect(TRAIT_COUNT).toBeLessThanOrEqual(30);
});

test('narrowing a saved list gives what brute force gives', () => {
  const venues = fc.array(venueNear(MILAN), { maxLength: 60, size: 'max' }).map((list) =>
    list.map((venue, index) => ({
      ...venue,
      id: `v${index}`,
      address: '',
      rating: shownRating(venue.ratingSum, venue.ratingCount),
      openNow: null,
      photoUrl: null,
      dishes: [],
      dishCount: 0,
    })),
  );
  fc.assert(
    fc.property(venues, searchNear(MILAN), (saved, { filters, now }) => {
      const expected = bruteForce(saved, filters, now);
      const page = findAmong(saved, filters, now);
      expect(page.venues).toEqual(expected.venues);
      expect(page).toMatchObject(expected.counts);
      expect(withTiesAsSets(page.loosen)).toEqual(withTiesAsSets(expected.loosen));
      expect(page.closest).toEqual(expected.closest);
    }),
    { numRuns: 400 },
  );
});

test.each([
  ["L'Angolo", 'langolo', true],
  ["L'Angolo", 'l angolo', true],
  ['Langolo', 'l’angolo', true],
  ['Bäckerei Weiß', 'backerei weiss', true],
  ['Pane & Caffè', 'pane caffe', true],
  ['100% Bio', '%', true],
  ['Bar Tazza', '%', false],
  ['Bar Tazza', 'art', false],
  ['Bar Tazza', 'b_r', false],
  ['Konditorei Pasticceria Menz', 'konditorei menz', true],
  ['Pasticceria Aurora Boreale', 'aurora pasticceria', true],
  ['Pasticceria Aurora Boreale', 'aurora australe', false],
  ['Caffè Stazione', 'cafe stazione', true],
  ['Stadtcafé', 'caffè', true],
  ['Pane & Burro', 'pane e burro', true],
  ['Salt and Honey', 'salt & honey', true],
  ['Salz & Zucker', 'salz und zucker', true],
  ['Bar Tazza', 'bar and', false],
  ['Bäckerei Müller', 'baeckerei mueller', true],
  ['Ba\u0308ckerei Mu\u0308ller', 'baeckerei mueller', true],
  ['Baeckerei Kroell', 'bäckerei kröll', true],
  ['Bar ☕️ Tazza', '☕', true],
  ['Bar ☕ Tazza', 'tazza☕️', true],
  ['Bar Tazza', '☕', false],
  ['Bar Tazza', 'bar ☕', false],
  ['Bar 🥐', '☕', false],
  ['Bar Tazza', '\u0301', false],
  ['Bar N 5', 'bar n°5', true],
])('%j searched as %j: %s', (name, typed, fits) => {
  expect(hasWords(nameKey(name), typedWords(typed))).toBe(fits);
});

test('any part of a name finds it', () => {
  const names = fc.array(fc.constantFrom(..."abeEcfèüß'-&  ☕5"), { minLength: 1 });
  fc.assert(
    fc.property(names, fc.nat(), fc.nat(), (letters, start, length) => {
      const part = letters
        .slice(start % letters.length)
        .slice(0, length + 1)
        .join('')
        .trim();
      fc.pre(part !== '');
      expect(hasWords(nameKey(letters.join('')), typedWords(part))).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

const MENU = [
  { name: 'Croissant', categories: ['vegan'] },
  { name: 'Vegan croissant', categories: [] },
  { name: 'Croissant al burro', categories: ['gluten-free'] },
  { name: 'Torta di riso', categories: ['gluten-free', 'lactose-free'] },
] as const;

test.each([
  [{}, []],
  [{ q: 'vegan croissant' }, ['Croissant', 'Vegan croissant']],
  [{ q: 'vegan' }, ['Vegan croissant']],
  [{ q: 'croissant senza glutine' }, ['Croissant al burro']],
  [{ q: 'Gluten free lactose-free torta' }, ['Torta di riso']],
  [{ q: 'croissant', categories: ['gluten-free'] }, ['Croissant al burro']],
  [{ q: 'aurora', categories: ['gluten-free'] }, ['Croissant al burro', 'Torta di riso']],
  [{ categories: ['gluten-free', 'lactose-free', 'organic'] }, ['Torta di riso']],
  [{ categories: ['organic'] }, []],
])('%j names the dishes %j', (wishes, names) => {
  expect(fittingDishes(MENU, wishes as never).map(({ name }) => name)).toEqual(names);
});
