import { LIMITS } from '@breakfast/contract';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import type { PhotoFiles } from './files';

const THUMBNAIL_LONG_SIDE = 480;
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// No photo is decoded twice, and one thread for each leaves the other cores to the till.
sharp.cache(false);
sharp.concurrency(1);

function damaged(): never {
  throw new Refusal('unsupported_type', { message: 'This photo is damaged and cannot be read.' });
}

// Unless told otherwise, sharp converts to sRGB and writes no metadata.
function asJpeg(photo: Sharp, longSide: number): Promise<Buffer> {
  return photo
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Judges an upload by its bytes, and makes the two files that are stored. */
export async function resizePhoto(bytes: Buffer): Promise<PhotoFiles> {
  // sharp reads SVG, TIFF and more, and a stranger's file should reach none of those decoders.
  if (!SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length)))) {
    throw new Refusal('unsupported_type', { message: 'A photo must be a JPEG or a PNG.' });
  }
  // Some cameras leave stray bytes between a JPEG's parts, which is a warning and harms no pixel.
  const photo = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', {
      message: `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    });
  }
  if (Math.max(width, height) > LIMITS.photoUploadSide) {
    throw new Refusal('too_large', {
      message: `A photo can be at most ${LIMITS.photoUploadSide} pixels long.`,
    });
  }
  const opaque = photo.flatten({ background: 'white' });
  const image = await asJpeg(opaque, LIMITS.photoLongSide).catch(damaged);
  return { image, thumbnail: await asJpeg(sharp(image), THUMBNAIL_LONG_SIDE) };
}
