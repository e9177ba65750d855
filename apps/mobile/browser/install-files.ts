import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROLE_COLORS } from '../lib/theme';
import { BASE, DIST, PROJECT } from './folders';

const ICON_SIZES = [192, 512];

/** What a browser needs to put the app on the home screen. */
export async function writeInstallFiles(): Promise<void> {
  await copyFile(join(PROJECT, 'assets/favicon.png'), join(DIST, 'favicon.png'));
  for (const size of ICON_SIZES) {
    await sharp(join(PROJECT, 'assets/icon.png'))
      .resize(size)
      .png({ palette: true })
      .toFile(join(DIST, `icon-${size}.png`));
  }
  const manifest = {
    name: 'Breakfast Bar Finder',
    short_name: 'Breakfast',
    start_url: `${BASE}/`,
    scope: `${BASE}/`,
    display: 'standalone',
    background_color: ROLE_COLORS.page,
    theme_color: ROLE_COLORS.white,
    icons: ICON_SIZES.map((size) => ({
      src: `${BASE}/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  };
  await writeFile(join(DIST, 'manifest.json'), JSON.stringify(manifest));
}
