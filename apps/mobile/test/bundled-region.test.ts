import { File } from 'expo-file-system';
import { unpackRegion } from '@/components/map/bundled-region';
import { streetStyle } from '@/components/map/street-style';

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
    copy(to: Entry) {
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
    region: { url: 'pmtiles://file:///app/1' },
    world: { data: 'file:///app/2' },
  });
  const asked = style.glyphs!.replace('{fontstack}', 'NotoSans').replace('{range}', '256-511');
  expect(mockFiles.get(asked)).toBe('file:///app/4');
  expect(copy).toHaveBeenCalledTimes(2);
});
