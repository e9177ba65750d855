import { distanceKm, type LatLon } from '@breakfast/contract';
import type { Feature } from 'geojson';
import type { CanvasHandle } from './canvas-props';
import { toLatLon, toLngLat, ZOOMS, type CameraTarget } from './geometry';

export type Pressed = { pinId: string } | { zoomTo: CameraTarget };

function pointOf({ geometry }: Feature): LatLon {
  return toLatLon(geometry.type === 'Point' ? geometry.coordinates : []);
}

export function nearestFeature(features: readonly Feature[], point: LatLon): Feature | undefined {
  const away = (feature: Feature): number => distanceKm(point, pointOf(feature));
  return [...features].sort((one, other) => away(one) - away(other))[0];
}

/** A cluster zooms until it comes apart. One that never does gives its pins in turn. */
export async function meaningOfPress(
  feature: Feature,
  canvas: CanvasHandle,
  selectedId: string | undefined,
): Promise<Pressed | undefined> {
  const { id, cluster_id: clusterId, point_count: count } = feature.properties ?? {};
  if (clusterId === undefined) return { pinId: id };
  const zoom = await canvas.splitZoom(clusterId);
  if (zoom === undefined) return undefined;
  if (zoom <= ZOOMS.max) return { zoomTo: { center: toLngLat(pointOf(feature)), zoom } };

  const members = (await canvas.members(clusterId, count)) ?? [];
  const ids = members.map(({ properties }) => String(properties?.id)).sort();
  const pinId = ids[(ids.findIndex((member) => member === selectedId) + 1) % ids.length];
  return pinId === undefined ? undefined : { pinId };
}
