import sharp from 'sharp';
import { COLORS } from '../apps/mobile/lib/theme';

export const SCREEN = { width: 390, height: 800 };
const BEZEL = 8;
const GAP = 44;
const RADIUS = 30;

function svg(width: number, height: number, content: string): Buffer {
  const size = `width="${width}" height="${height}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
}

function rounded(screen: Buffer): Promise<Buffer> {
  const { width, height } = SCREEN;
  const mask = svg(width, height, `<rect width="100%" height="100%" rx="${RADIUS}"/>`);
  return sharp(screen)
    .resize(width, height)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

/** Sets the screens side by side, each in a phone's frame, in a PNG of 256 colours. */
export async function writeStrip(file: string, screens: Buffer[]): Promise<void> {
  const leftOf = (index: number): number => GAP + index * (SCREEN.width + GAP);
  const frames = screens.map(
    (_, index) =>
      `<rect x="${leftOf(index) - BEZEL}" y="${GAP - BEZEL}" rx="${RADIUS + BEZEL}"
        width="${SCREEN.width + 2 * BEZEL}" height="${SCREEN.height + 2 * BEZEL}" fill="${COLORS.oat[10]}"/>`,
  );
  const ground = `<rect width="100%" height="100%" rx="${RADIUS}" fill="${COLORS.honey[90]}"/>`;
  const inputs = await Promise.all(screens.map(rounded));
  await sharp(svg(leftOf(screens.length), SCREEN.height + 2 * GAP, ground + frames.join('')))
    .composite(inputs.map((input, index) => ({ input, left: leftOf(index), top: GAP })))
    .png({ palette: true, effort: 10, dither: 0.5 })
    .toFile(file);
  console.log(`Wrote ${file}`);
}
