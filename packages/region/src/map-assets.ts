import { readFile } from 'node:fs/promises';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { item } from './arrays';
import { dataFile } from './data-files';

/** Holds `0-255.pbf` and the other ranges of `MAP_FONT`: Noto Sans, under the SIL Open Font License. */
export function glyphFolder(): string {
  return dataFile('glyphs');
}

/**
 * The atlas is drawn on a sphere, where a ring may jump from 180° to -180°. On a flat map that is a
 * stripe around the world, so the ring runs on past 180° instead.
 */
function flattened(ring: Position[]): Position[] {
  const rounded = (degrees: number): number => Math.round(degrees * 1000) / 1000;
  let previous = item(item(ring, 0), 0);
  const flat = ring.map(([lon = 0, lat = 0]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [rounded(previous), rounded(lat)];
  });
  const start = item(flat, 0);
  const [startLon = 0, startLat = 0] = start;
  if (Math.abs(previous - startLon) < 180) return flat;
  const pole = 90 * Math.sign(startLat);
  return [...flat, [rounded(previous), pole], [startLon, pole], start];
}

/** Country outlines from Natural Earth, as the text of a GeoJSON file. */
export async function worldGeoJson(): Promise<string> {
  const text = await readFile(dataFile('countries.json'), 'utf8');
  const atlas = JSON.parse(text) as Topology<{ countries: GeometryCollection }>;
  const world = feature(atlas, atlas.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  for (const country of world.features) {
    const { geometry } = country;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const coordinates = polygons.map((rings) =>
      // Antarctica's outer ring is the pole itself, and its coast comes second.
      rings.filter((ring) => ring.some(([, lat = 0]) => lat > -89)).map(flattened),
    );
    country.geometry = { type: 'MultiPolygon', coordinates };
  }
  return JSON.stringify(world);
}
