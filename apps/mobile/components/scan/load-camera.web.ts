import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads the camera, and points its decoder at our own copy. Left alone, it fetches one from a CDN. */
export async function loadCamera(): Promise<typeof import('./CameraFeed')> {
  const [feed, decoder] = await Promise.all([import('./CameraFeed'), import('barcode-detector')]);
  decoder.prepareZXingModule({ overrides: { locateFile } });
  return feed;
}

function locateFile(): string {
  return Asset.fromModule(reader).uri;
}
