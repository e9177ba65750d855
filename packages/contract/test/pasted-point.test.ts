import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pastedPoint } from '../src/pasted-point';

test.each([
  '46.4983, 11.3548',
  '46.4983 11.3548',
  '(46.4983,11.3548)',
  '46,4983; 11,3548',
  '46,4983, 11,3548',
  '46.4983° N, 11.3548° E',
  '11.3548E 46.4983N',
  `46°29'53.9"N 11°21'17.3"E`,
  '46° 29′ 53.88″ N, 11° 21′ 17.28″ E',
  `N 46° 29.898' E 011° 21.288'`,
  'geo:46.4983,11.3548?z=17',
  'geo:0,0?q=46.4983,11.3548(Bar)',
  'https://www.openstreetmap.org/#map=18/46.4983/11.3548',
  'https://www.openstreetmap.org/?mlat=46.4983&mlon=11.3548#map=12/46.6/11.2',
  'https://www.google.com/maps/@46.4983,11.3548,17z',
  'https://www.google.com/maps/place/Bar/@46.6,11.2,17z/data=!8m2!3d46.4983!4d11.3548',
  'https://www.google.com/maps/search/?api=1&query=46.4983%2C11.3548',
  'Bar Esempio https://maps.apple.com/?ll=46.4983,11.3548&q=Bar',
])('%s is a point in Bolzano', (text) => {
  expect(pastedPoint(text)).toEqual({
    lat: expect.closeTo(46.4983, 4),
    lon: expect.closeTo(11.3548, 4),
  });
});

test.each(['-34.9, -56.2', '34.9 S 56.2 W', `34°54'S, 56°12'O`])('%s is south and west', (text) => {
  expect(pastedPoint(text)).toEqual({ lat: -34.9, lon: -56.2 });
});

test.each([
  '12, 5',
  '5 N 12 E',
  'Via Roma 12.5, 3.1',
  '91.5, 11.3',
  `46°61'N 11°21'E`,
  'geo:0,0?q=Bolzano',
  'https://maps.app.goo.gl/abc123',
])('%s is none', (text) => expect(pastedPoint(text)).toBeUndefined());

test('any position reads back from its decimals', () => {
  const degrees = (most: number) =>
    fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((millionths) => millionths / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(pastedPoint(`${lat.toFixed(6)}, ${lon.toFixed(6)}`)).toEqual({ lat, lon });
    }),
  );
});
