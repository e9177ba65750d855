import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

export function plainPhoto(background = 'tan', width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Noise does not compress, so this is as heavy as a camera's own file: about 9 MB. */
export function cameraJpeg() {
  const raw = { width: 4000, height: 3000, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .jpeg({ quality: 86 })
    .toBuffer();
}

/** The start of an iPhone's photo. */
export const HEIC = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
  Buffer.alloc(2000, 7),
]);
