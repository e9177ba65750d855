import { countdownText, momentText, weekdaysText, weekdayText } from '@/lib/dates';
import { applyLanguage } from '@/lib/i18n';
import { distanceText, typedNumber } from '@/lib/numbers';

const NOW = new Date(2027, 0, 14, 9, 30).getTime();

afterEach(() => applyLanguage('en'));

test.each([
  [0.236, '240 m'],
  [0.996, '1.0 km'],
  [1.24, '1.2 km'],
  [9.96, '10 km'],
])('%d km reads as %s', (km, text) => {
  expect(distanceText(km)).toBe(text);
});

test.each([
  [new Date(2027, 0, 14, 8, 12), 'today 08:12'],
  [new Date(2027, 0, 13, 23, 59), 'yesterday'],
  [new Date(2027, 0, 11), 'Monday'],
  [new Date(2027, 0, 7), '7 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('%s reads as %s', (time, text) => {
  expect(momentText(time.getTime(), NOW)).toBe(text);
});

test('Italian has its own decimal mark and days', () => {
  applyLanguage('it');
  expect([distanceText(1.24), weekdayText(0)]).toEqual(['1,2 km', 'domenica']);
});

test('a countdown rounds up and stops at zero', () => {
  expect([1_799_001, 61_000, -5].map(countdownText)).toEqual(['30:00', '1:01', '0:00']);
});

test.each([
  [' 15 ', 15],
  ['1.000', 1000],
  ['1,5', 1.5],
  ['', undefined],
  ['0x10', '0x10'],
])('the typed number "%s" is %s', (typed, value) => {
  expect(typedNumber(typed)).toBe(value);
});

test.each([
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[0, 6], 'Sat, Sun'],
  [[0, 1, 3, 4, 5], 'Mon, Wed–Fri, Sun'],
])('the days %j read as %s', (days, text) => {
  expect(weekdaysText(days)).toBe(text);
});
