import { MAP_FONT } from '@breakfast/contract';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { Bounds } from './map-props';
import type { MapFiles } from './street-style';

/** What `npm run bundle-region` writes. The numbers are Metro's ids of assets. */
interface BundledRegion {
  bounds: Bounds;
  tiles: number;
  world: number;
  /** By file name, such as `0-255.pbf`. */
  glyphs: Record<string, number>;
}

export function bundledRegion(): BundledRegion | null {
  try {
    // Metro lets a module be missing only when it is required inside a `try`.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return require('@/assets/region');
  } catch {
    return null;
  }
}

/** Android keeps assets inside the package, where MapLibre cannot read a range of bytes. */
async function fileOf(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The bundled map file ${name} cannot be read.`);
  return localUri;
}

/** MapLibre finds glyphs by their file names, which bundling does not keep. */
async function unpackGlyphs(glyphs: BundledRegion['glyphs']): Promise<string> {
  const root = new Directory(Paths.cache, 'map-glyphs');
  const folder = new Directory(root, MAP_FONT);
  folder.create({ intermediates: true, idempotent: true });
  for (const [name, assetId] of Object.entries(glyphs)) {
    const file = new File(folder, name);
    if (!file.exists) await new File(await fileOf(assetId)).copy(file);
  }
  return `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

export async function unpackRegion(region: BundledRegion): Promise<MapFiles> {
  const [tiles, world, glyphs] = await Promise.all([
    fileOf(region.tiles),
    fileOf(region.world),
    unpackGlyphs(region.glyphs),
  ]);
  return { world, glyphs, archives: [{ name: 'bundled', tiles, bounds: region.bounds }] };
}
