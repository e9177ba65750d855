import { distanceKm, localDate, type VenueSummary } from '@breakfast/contract';
import { render, screen } from '@testing-library/react-native';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { focusOn } from '@/components/discover/use-map-focus';
import { changeLink, readLink, type Search } from '@/lib/discover/link';
import { walkTimeText } from '@/lib/discover/wording';
import { CLEARED, DEFAULT_FILTERS, gentlestFirst } from '@/lib/discover/filters';
import '@/lib/i18n';

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-11T06:30Z', ['07:00-12:00'], 'Open until 12:00'],
  ['2027-01-11T12:00Z', ['06:30-12:30', '15:30-19:30'], 'Closed · opens 15:30'],
  ['2027-01-11T09:50Z', ['06:30-11:00', '11:00-14:00'], 'Open until 14:00'],
  ['2027-01-11T20:00Z', ['18:00-02:00'], 'Open until 02:00'],
  ['2027-01-10T20:00Z', ['07:00-12:00'], 'Closed · opens tomorrow 07:00'],
  ['2027-01-12T20:00Z', ['07:00-12:00'], 'Closed · opens Mon 07:00'],
  ['2027-01-11T06:30Z', [], 'Hours unknown'],
])('at %s, Mondays %j in Rome read "%s"', async (now, times, text) => {
  jest.useFakeTimers({ now: new Date(now) });
  const hours = times.map((time) => ({ day: 1, open: time.slice(0, 5), close: time.slice(6) }));
  render(<OpeningLine venue={{ hours, specialDays: [], timeZone: 'Europe/Rome' }} />);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['2027-01-11', [], null, 'Closed today'],
  ['2027-01-23', [], null, 'Closed until 23 Jan'],
  ['2027-01-11', [{ open: '07:00', close: '09:00' }], null, 'Open until 09:00'],
  ['2027-01-11', [], '2027-02-01T08:00', 'Mon 1 Feb 08:00 · Open until 12:00'],
  ['2027-01-11', [], '2027-01-17T08:00', 'Sun 08:00 · Closed · opens Mon 07:00'],
])('special days up to %s with %j, asked about %s, read "%s"', async (to, intervals, at, text) => {
  jest.useFakeTimers({ now: new Date('2027-01-11T06:30Z') });
  const hours = [{ day: 1, open: '07:00', close: '12:00' }];
  const specialDays = [{ from: '2027-01-11', to, intervals }];
  render(<OpeningLine venue={{ hours, specialDays, timeZone: 'Europe/Rome' }} openAt={at} />);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a long walk is told in hours', () => {
  expect([59, 101, 120].map(walkTimeText)).toEqual(['59 min walk', '1 h 41 min walk', '2 h walk']);
});

const PREFERRED = 'gluten-free';

test.each<Search>([
  { filters: DEFAULT_FILTERS, place: null, layout: 'list' },
  {
    filters: {
      categories: ['vegan', 'organic'],
      dedicated: ['vegan'],
      features: ['wifi'],
      registered: true,
      openNow: false,
      openAt: `${localDate('UTC', Date.now())}T08:00`,
      unknownHours: true,
      radius: 25,
      sort: 'best',
      q: 'Pane & Caffè',
    },
    place: { lat: -34.90328, lon: -56.18816, name: 'Montevideo', isTown: true },
    layout: 'map',
  },
])('a link gives back the search that made it (%#)', ({ filters, ...others }) => {
  const link = changeLink({}, PREFERRED, { ...filters, ...others });
  expect(readLink(link, PREFERRED)).toEqual({ filters, ...others });
});

test('a mistyped link keeps its good parts', () => {
  const link = {
    tags: 'vegan,paleo',
    dedicated: 'organic',
    radius: '26',
    openAt: '2020-02-30T08:00',
    unknownHours: 'true',
    sort: 'best',
    lat: '',
    lon: '9',
  };
  expect(readLink(link, PREFERRED)).toEqual({
    filters: { ...DEFAULT_FILTERS, categories: ['vegan'], sort: 'best' },
    place: null,
    layout: 'list',
  });
  expect(readLink({}, PREFERRED).filters).toEqual({ ...DEFAULT_FILTERS, categories: [PREFERRED] });
});

test('an area’s reach lasts as long as the area, and the preferences stay out of the link', () => {
  const inArea = changeLink({}, PREFERRED, { place: { lat: 1, lon: 2, name: null, radius: 12 } });
  expect(readLink(inArea, PREFERRED).filters.radius).toBe(12);
  expect(changeLink(inArea, PREFERRED, { place: null })).toEqual({});
  expect(readLink(changeLink(inArea, PREFERRED, CLEARED), PREFERRED).filters.radius).toBe(5);
});

test('the map centres on matches that all lie to one side of the search', () => {
  const query = { ...DEFAULT_FILTERS, lat: 46, lon: 11 };
  const venues = [46.01, 46.02].map((lat) => ({ lat, lon: 11 }) as VenueSummary);
  expect(focusOn({ query, venues })).toEqual({
    center: { lat: expect.closeTo(46.01, 5), lon: expect.closeTo(11, 5) },
    radiusKm: expect.closeTo(distanceKm(query, venues[0]!) * 1.1, 3),
  });
});

test('a wider radius is offered before a diet is dropped, whatever each finds', () => {
  const ways = [
    { drop: 'vegan', total: 40 },
    { drop: 'wifi', total: 7 },
    { radius: 8, total: 4 },
  ] as const;
  expect(gentlestFirst(ways)).toEqual([...ways].reverse());
});
