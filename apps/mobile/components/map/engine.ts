import { bundledRegion, unpackRegion } from './bundled-region';
import type { MapEngine } from './canvas-props';
import { NativeCanvas } from './NativeCanvas';

export async function loadEngine(): Promise<MapEngine> {
  const region = bundledRegion();
  return { Canvas: NativeCanvas, bundledFiles: region && (await unpackRegion(region)) };
}
