import type { MapEngine } from './canvas-props';

/** MapLibre GL JS is a script of its own, fetched when the first map is shown. */
export async function loadEngine(): Promise<MapEngine> {
  const { WebCanvas } = await import('./WebCanvas');
  return { Canvas: WebCanvas, bundledFiles: null };
}
