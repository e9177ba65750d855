import { LIMITS } from '@breakfast/contract';

interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** The size that the server would store, so that nothing more is sent. */
export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
