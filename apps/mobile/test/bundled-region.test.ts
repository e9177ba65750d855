import { File } from 'expo-file-system';
import { unpackRegion } from '@/components/map/bundled-region';
import type { Bounds } from '@/components/map/map-props';
import { combinedFiles, streetStyle } from '@/components/map/street-style';

const mockFiles = new Map<string, string>();

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id: number) => ({
      downloadAsync: async () => ({ localUri: `file:///app/${id}` }),
    }),
  },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create() {}
    async copy(to: Entry) {
      await new Promise((resolve) => setTimeout(resolve));
      mockFiles.set(to.uri, this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

test('a bundled map needs no server, and its glyphs are unpacked once', async () => {
  const copy = jest.spyOn(File.prototype, 'copy');
  const region = { tiles: 1, world: 2, glyphs: { '0-255.pbf': 3, '256-511.pbf': 4 } };
  const unpack = () => unpackRegion({ ...region, bounds: [11, 46, 12, 47] });
  await unpack();
  const style = streetStyle(await unpack());

  expect(style.sources).toMatchObject({
    bundled: { url: 'pmtiles://file:///app/1' },
    world: { data: 'file:///app/2' },
  });
  const asked = style.glyphs!.replace('{fontstack}', 'NotoSans').replace('{range}', '256-511');
  expect(mockFiles.get(asked)).toBe('file:///app/4');
  expect(copy).toHaveBeenCalledTimes(2);
});

test('the server’s tiles are read only where the region reaches past the bundle', async () => {
  const bundled = await unpackRegion({ tiles: 1, world: 2, glyphs: {}, bounds: [11, 46, 12, 47] });
  const streetSources = (bounds: Bounds) => {
    const archives = [{ name: 'region', tiles: 'https://example.com/tiles', bounds }];
    const { layers } = streetStyle(combinedFiles(bundled, { world: '', glyphs: '', archives })!);
    return layers.flatMap((layer) =>
      layer.id.endsWith('minor-streets') && 'source' in layer ? layer.source : [],
    );
  };
  expect(streetSources([11, 46, 12, 47])).toEqual(['bundled']);
  expect(streetSources([6, 36, 19, 47])).toEqual(['region', 'bundled']);
  expect(combinedFiles(bundled, undefined)).toEqual(bundled);
});
