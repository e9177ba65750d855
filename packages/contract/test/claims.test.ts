import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimDoubts, isLikeName } from '../src';

test.each([
  ['Bar Elena', 'Caffè ELENA', true],
  ['Bäckerei Müller', 'Mueller & Sohn', true],
  ['Pane e Burro', 'Pane & Burro', true],
  ['Bar Belvedere', 'Bel Vedere', true],
  ['Bar', 'bar', true],
  ['Bar Elena', 'Bar Maria', false],
  ['Bar Roma', 'Bar Romagna', false],
  ['Bar', 'Bar Elena', false],
  ['☕', '🥐', false],
])('%s is like %s: %s', (one, other, isLike) => {
  expect([isLikeName(one, other), isLikeName(other, one)]).toEqual([isLike, isLike]);
});

test('any name is like itself, and likeness goes both ways', () => {
  const name = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(name, name, (a, b) => isLikeName(a, a) && isLikeName(a, b) === isLikeName(b, a)),
  );
});

test('a claim is doubted once the name or the pin moves away', () => {
  const listing = { name: 'Bar Elena', lat: 46.5, lon: 11.35 };
  expect(claimDoubts({ ...listing, name: 'Da Elena', lat: 46.5013 }, listing)).toEqual([]);
  expect(claimDoubts({ ...listing, lat: 46.5014 }, listing)).toEqual(['pin']);
  expect(claimDoubts({ name: 'Bar Maria', lat: 46, lon: 11 }, listing)).toEqual(['name', 'pin']);
});
