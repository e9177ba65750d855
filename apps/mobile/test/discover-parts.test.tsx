import { distanceKm, type VenueSummary } from '@breakfast/contract';
import { render, screen } from '@testing-library/react-native';
import { OpeningLine } from '@/components/discover/OpeningLine';
import { focusOn } from '@/components/discover/use-map-focus';
import { readLink, writeLink, type Search } from '@/lib/discover/link';
import { gentlestFirst, DEFAULT_FILTERS, type Filters } from '@/lib/discover/filters';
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
  render(<OpeningLine hours={hours} timeZone="Europe/Rome" />);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

const PREFERRED: Filters = { ...DEFAULT_FILTERS, categories: ['gluten-free'] };

test.each<Search>([
  { wishes: DEFAULT_FILTERS, spot: null, layout: 'list' },
  {
    wishes: {
      categories: ['vegan', 'organic'],
      dedicated: ['vegan'],
      features: ['wifi'],
      openNow: true,
      radius: 25,
      sort: 'best',
      q: 'Pane & Caffè',
    },
    spot: { lat: -34.90328, lon: -56.18816, name: 'Montevideo' },
    layout: 'map',
  },
])('a link gives back the search that made it (%#)', (search) => {
  expect(readLink(writeLink(search), PREFERRED)).toEqual(search);
});

test('a mistyped link keeps its good parts', () => {
  const link = {
    tags: 'vegan,paleo',
    dedicated: 'organic',
    radius: '26',
    sort: 'best',
    lat: '',
    lon: '9',
  };
  expect(readLink(link, PREFERRED)).toEqual({
    wishes: { ...DEFAULT_FILTERS, categories: ['vegan'], sort: 'best' },
    spot: null,
    layout: 'list',
  });
  expect(readLink({}, PREFERRED).wishes).toEqual(PREFERRED);
});

test('the map centres on matches that all lie to one side of the search', () => {
  const filters = { ...DEFAULT_FILTERS, lat: 46, lon: 11 };
  const venues = [46.01, 46.02].map((lat) => ({ lat, lon: 11 }) as VenueSummary);
  expect(focusOn({ filters, venues })).toEqual({
    center: { lat: expect.closeTo(46.01, 5), lon: expect.closeTo(11, 5) },
    radiusKm: expect.closeTo(distanceKm(filters, venues[0]!) * 1.1, 3),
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
