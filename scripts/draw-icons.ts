// Draws the app's icons from assets/mark.svg: node scripts/run.js scripts/draw-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { COLORS } from '../apps/mobile/lib/theme';

const asset = (name: string): string =>
  fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url));

/** `share` is the mark's part of the width, and `radius` the ground's corner, in percent. */
const ICONS = [
  { name: 'icon.png', size: 1024, share: 0.86, fill: COLORS.roast[40], radius: 0 },
  // Android cuts its own shape out of the middle two thirds.
  { name: 'adaptive-icon.png', size: 1024, share: 0.6, fill: 'none', radius: 0 },
  { name: 'splash.png', size: 384, share: 0.86, fill: COLORS.roast[40], radius: 24 },
  { name: 'favicon.png', size: 48, share: 1, fill: COLORS.roast[40], radius: 24 },
];

for (const { name, size, share, fill, radius } of ICONS) {
  const ground = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${radius}%" fill="${fill}"/></svg>`;
  const mark = await sharp(asset('mark.svg'), { density: 900 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp(Buffer.from(ground))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(asset(name));
}
