import type { Locator } from '@playwright/test';
import sharp from 'sharp';

/** Colours of the map's style. */
export const PAINTS = {
  street: '#FFFFFF',
  land: '#FAEFE4',
  sea: '#C8DFEA',
  route: '#FFDBCC',
  selectedPin: '#8C4E30',
};

/** Where the map's own pixels have a colour, without the buttons that lie over it. */
async function findPixels(map: Locator, color: string) {
  const style = '* { visibility: hidden !important } canvas { visibility: visible !important }';
  const { data, info } = await sharp(await map.screenshot({ style }))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const wanted = parseInt(color.slice(1), 16);
  const found: { x: number; y: number }[] = [];
  for (let at = 0; at < data.length / 3; at++) {
    if (data.readUIntBE(at * 3, 3) === wanted)
      found.push({ x: at % info.width, y: Math.floor(at / info.width) });
  }
  return found;
}

export async function pixelsOf(map: Locator, color: string) {
  return (await findPixels(map, color)).length;
}

/** Taps the middle of the one thing drawn in a colour, wherever the camera has put it. */
export async function tapDrawn(map: Locator, color: string) {
  const pixels = await findPixels(map, color);
  if (pixels.length === 0) throw new Error(`Nothing is drawn in ${color}.`);
  const middle = (axis: 'x' | 'y') =>
    pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  await map.click({ position: { x: middle('x'), y: middle('y') } });
}
