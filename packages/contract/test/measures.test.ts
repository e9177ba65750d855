import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceKm, shownRating } from '../src';

describe('a rating', () => {
  test.each([
    [87, 20, 4.4],
    [4, 1, 4],
    [23, 20, 1.2],
    [13, 3, 4.3],
    [0, 0, null],
  ])('of %i stars over %i reviews is %s', (sum, count, shown) => {
    expect(shownRating(sum, count)).toBe(shown);
  });

  test('is the nearest tenth, and the upper one at a half', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400 }), fc.nat(), (count, extra) => {
        const sum = count + (extra % (4 * count + 1));
        const excess = 2 * Math.round(shownRating(sum, count)! * 10) * count - 20 * sum;
        expect(excess).toBeGreaterThan(-count);
        expect(excess).toBeLessThanOrEqual(count);
      }),
    );
  });
});

describe('distance', () => {
  const HALF_WAY_ROUND = Math.PI * 6371.0088;

  test.each([
    [0, 0, 90, 0, HALF_WAY_ROUND / 2],
    [0, 0, 0, 180, HALF_WAY_ROUND],
    [0, 179.5, 0, -179.5, HALF_WAY_ROUND / 180],
    [89.5, 0, 89.5, 180, HALF_WAY_ROUND / 180],
  ])('from %d, %d to %d, %d', (lat, lon, toLat, toLon, km) => {
    expect(distanceKm({ lat, lon }, { lat: toLat, lon: toLon })).toBeCloseTo(km, 6);
  });

  test('is the same both ways, and no detour is shorter', () => {
    const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
    const point = fc.record({ lat: degrees(90), lon: degrees(180) });
    fc.assert(
      fc.property(point, point, point, (a, b, c) => {
        expect(distanceKm(a, a)).toBe(0);
        expect(distanceKm(a, b)).toBe(distanceKm(b, a));
        expect(distanceKm(a, b)).toBeLessThanOrEqual(distanceKm(a, c) + distanceKm(c, b) + 0.001);
      }),
    );
  });
});
