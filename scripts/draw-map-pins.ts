// Draws the cup of the map's pins: node scripts/run.js scripts/draw-map-pins.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { COLORS } from '../apps/mobile/lib/theme';

/** Feather's "coffee" (MIT), the icon that the rest of the app shows from its font. */
const CUP = 'M18 8h1a4 4 0 0 1 0 8h-1M2 8h16v9a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4zM6 1v3M10 1v3M14 1v3';

for (const [name, color] of Object.entries({ cup: COLORS.roast[40], 'cup-light': COLORS.white })) {
  const drawing = `<svg width="54" height="54" viewBox="-0.5 -1 25 25"><path d="${CUP}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  const file = new URL(`../apps/mobile/assets/map/${name}.png`, import.meta.url);
  await sharp(Buffer.from(drawing)).png().toFile(fileURLToPath(file));
}
