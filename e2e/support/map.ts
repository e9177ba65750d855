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

/** How many of the map's own pixels have a colour, without the buttons that lie over it. */
export async function pixelsOf(map: Locator, color: string) {
  const style = '* { visibility: hidden !important } canvas { visibility: visible !important }';
  const data = await sharp(await map.screenshot({ style }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const wanted = parseInt(color.slice(1), 16);
  let count = 0;
  for (let at = 0; at < data.length; at += 3) if (data.readUIntBE(at, 3) === wanted) count++;
  return count;
}
