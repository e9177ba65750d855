import { MAP_FONT, type LatLon } from '@breakfast/contract';
import type {
  CircleLayerSpecification,
  FilterSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { useMemo } from 'react';
import cupLight from '@/assets/map/cup-light.png';
import cup from '@/assets/map/cup.png';
import { COLORS } from '@/lib/theme';
import { toLngLat, ZOOMS } from './geometry';
import type { Pin, StreetMapProps } from './map-props';

/** From the bottom up. */
export const OVERLAYS = ['offPath', 'route', 'origin', 'position', 'pins', 'selected'] as const;
export type Overlay = (typeof OVERLAYS)[number];
export type OverlayData = Record<Overlay, FeatureCollection>;

/** Drawn at three times their size. */
export const MAP_IMAGES = { cup, 'cup-light': cupLight };

/** Clusters last to the highest zoom, so that no pin ever hides another. */
export const CLUSTERING = {
  cluster: true,
  clusterRadius: 48,
  clusterMaxZoom: ZOOMS.max,
  maxzoom: ZOOMS.max + 1,
};

export const PIN_DISCS = 'pins-disc';

const IS_CLUSTER: FilterSpecification = ['has', 'point_count'];
const ALWAYS_SHOWN = { 'icon-allow-overlap': true, 'text-allow-overlap': true };

type CirclePaint = NonNullable<CircleLayerSpecification['paint']>;

function circle(source: Overlay, part: string, paint: CirclePaint): LayerSpecification {
  return { id: `${source}-${part}`, type: 'circle', source, paint };
}

function shadow(source: Overlay, radius: CirclePaint['circle-radius']): LayerSpecification {
  return circle(source, 'shadow', {
    'circle-radius': radius,
    'circle-color': COLORS.roast[10],
    'circle-opacity': 0.3,
    'circle-blur': 0.55,
    'circle-translate': [0, 2],
  });
}

function ringedDisc(source: Overlay, radius: number): LayerSpecification {
  return circle(source, 'disc', {
    'circle-radius': radius,
    'circle-color': COLORS.roast[40],
    'circle-stroke-color': COLORS.white,
    'circle-stroke-width': 3,
  });
}

function byCount(radius: number): CirclePaint['circle-radius'] {
  return ['step', ['coalesce', ['get', 'point_count'], 1], radius, 10, radius + 2, 100, radius + 5];
}

export const OVERLAY_LAYERS: Record<Overlay, LayerSpecification[]> = {
  offPath: [
    {
      id: 'off-path-dashes',
      type: 'line',
      source: 'offPath',
      paint: { 'line-color': COLORS.oat[30], 'line-width': 2, 'line-dasharray': [2, 2] },
    },
  ],
  route: [
    {
      id: 'route-ground',
      type: 'line',
      source: 'route',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': COLORS.roast[90], 'line-width': 10 },
    },
    {
      id: 'route-dots',
      type: 'line',
      source: 'route',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': COLORS.roast[40], 'line-width': 5, 'line-dasharray': [0.01, 1.8] },
    },
  ],
  origin: [
    circle('origin', 'ring', {
      'circle-radius': 5,
      'circle-color': COLORS.white,
      'circle-stroke-color': COLORS.oat[20],
      'circle-stroke-width': 4,
    }),
  ],
  position: [
    circle('position', 'halo', {
      'circle-radius': 21,
      'circle-color': COLORS.roast[40],
      'circle-opacity': 0.18,
    }),
    ringedDisc('position', 7),
  ],
  pins: [
    shadow('pins', byCount(24)),
    circle('pins', 'disc', {
      'circle-radius': byCount(17),
      'circle-color': COLORS.white,
      'circle-stroke-color': COLORS.roast[50],
      'circle-stroke-width': 1.5,
    }),
    {
      id: 'pins-cup',
      type: 'symbol',
      source: 'pins',
      filter: ['!', ['has', 'point_count']],
      layout: { ...ALWAYS_SHOWN, 'icon-image': 'cup', 'icon-size': 1 / 3 },
    },
    {
      id: 'pins-count',
      type: 'symbol',
      source: 'pins',
      filter: IS_CLUSTER,
      layout: {
        ...ALWAYS_SHOWN,
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': [MAP_FONT],
        'text-size': 14,
      },
      // The font has one weight, and a halo in the text's own colour makes it bold.
      paint: {
        'text-color': COLORS.roast[40],
        'text-halo-color': COLORS.roast[40],
        'text-halo-width': 0.35,
      },
    },
  ],
  selected: [
    shadow('selected', 31),
    ringedDisc('selected', 21),
    {
      id: 'selected-cup',
      type: 'symbol',
      source: 'selected',
      layout: { ...ALWAYS_SHOWN, 'icon-image': 'cup-light', 'icon-size': 0.38 },
    },
  ],
};

function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function single(geometry: Geometry | null | undefined): FeatureCollection {
  return collection(geometry ? [{ type: 'Feature', geometry, properties: {} }] : []);
}

function lines(all: readonly (readonly LatLon[])[]): FeatureCollection {
  return collection(
    all
      .filter((points) => points.length > 1)
      .map((points) => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates: points.map(toLngLat) },
        properties: {},
      })),
  );
}

function usePoint(point: LatLon | null | undefined): FeatureCollection {
  const { lat, lon } = point ?? {};
  return useMemo(
    () =>
      single(
        lat === undefined || lon === undefined ? null : { type: 'Point', coordinates: [lon, lat] },
      ),
    [lat, lon],
  );
}

function pinFeature([id, lat, lon]: Pin): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { id },
  };
}

/** Each part keeps its identity until it changes, so that selecting a pin clusters nothing anew. */
export function useOverlays(props: StreetMapProps): OverlayData {
  const { pins, selectedPin, position, origin, walk } = props;
  return {
    offPath: useMemo(() => lines(walk?.offPath ?? []), [walk]),
    route: useMemo(() => lines(walk ? [walk.onPath] : []), [walk]),
    origin: usePoint(origin),
    position: usePoint(position),
    pins: useMemo(() => collection(pins?.map(pinFeature) ?? []), [pins]),
    selected: usePoint(selectedPin && { lat: selectedPin[1], lon: selectedPin[2] }),
  };
}
