import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import {
  addProtocol,
  Map as WebMap,
  type GeoJSONSource,
  type LayerSpecification,
  type MapGeoJSONFeature,
  type Point,
  type StyleSpecification,
  type VectorTileSource,
} from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { MOVE_MS, type CameraMove, type CanvasProps } from './canvas-props';
import { toLatLon, ZOOMS, type MapView } from './geometry';
import { CLUSTERING, MAP_IMAGES, OVERLAY_LAYERS, OVERLAYS, PIN_DISCS } from './overlays';

/** Around the pointer, which brings a pin's target to 44 px. */
const TAP_MARGIN = 5;
const MOST_PADDED = 0.75;

const RETRY_MS = 4000;

/** The reader remembers an archive's header, also one that it failed to get. */
function startReader(): void {
  addProtocol('pmtiles', new Protocol().tile);
}

/** MapLibre GL JS never asks again for a file that did not come, so each failed source is loaded anew. */
function retryFailedSources(map: WebMap, style: CanvasProps['mapStyle']): void {
  const failed = new Set<string>();
  map.on('error', (event) => {
    if ('sourceId' in event) failed.add(String(event.sourceId));
    else if (navigator.onLine) console.error(event.error);
  });
  const timer = setInterval(() => {
    if (failed.size === 0 || !navigator.onLine) return;
    startReader();
    for (const name of failed) {
      const source = style.sources[name];
      if (source?.type === 'vector')
        map.getSource<VectorTileSource>(name)?.setUrl(source.url ?? '');
      if (source?.type === 'geojson') void map.getSource<GeoJSONSource>(name)?.setData(source.data);
    }
    failed.clear();
  }, RETRY_MS);
  map.on('remove', () => clearInterval(timer));
}

/** MapLibre does not move at all when the padding leaves no room, as in a very low window. */
function fittingPadding(map: WebMap, padding: CameraMove['padding']): CameraMove['padding'] {
  const { top, right, bottom, left } = padding;
  const { clientWidth, clientHeight } = map.getContainer();
  const across = Math.min(1, (MOST_PADDED * clientWidth) / (left + right));
  const down = Math.min(1, (MOST_PADDED * clientHeight) / (top + bottom));
  return { top: top * down, right: right * across, bottom: bottom * down, left: left * across };
}

export function moveCamera(map: WebMap, move: CameraMove, animate = true): void {
  const { target } = move;
  const padding = fittingPadding(map, move.padding);
  const motion = { animate, duration: MOVE_MS };
  if ('bounds' in target) map.fitBounds(target.bounds, { ...motion, padding, linear: true });
  else map.easeTo({ ...motion, ...target, offset: [0, (padding.top - padding.bottom) / 2] });
}

export function viewOf(map: WebMap): MapView {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const center = toLatLon(map.getCenter().toArray());
  return { center, zoom: map.getZoom(), bounds: [west, south, east, north] };
}

export function pinsAt(map: WebMap, { x, y }: Point): MapGeoJSONFeature[] {
  const box: [[number, number], [number, number]] = [
    [x - TAP_MARGIN, y - TAP_MARGIN],
    [x + TAP_MARGIN, y + TAP_MARGIN],
  ];
  return map.queryRenderedFeatures(box, { layers: [PIN_DISCS] });
}

/** Null where there is no WebGL. */
export function createWebMap(
  container: HTMLElement,
  { mapStyle, start }: Pick<CanvasProps, 'mapStyle' | 'start'>,
): WebMap | null {
  let map: WebMap;
  startReader();
  try {
    map = new WebMap({
      container,
      // Each library declares the style's types in its own copy of the specification.
      style: mapStyle as StyleSpecification,
      minZoom: ZOOMS.min,
      maxZoom: ZOOMS.max,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
  } catch {
    return null;
  }
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  moveCamera(map, start, false);
  retryFailedSources(map, mapStyle);
  return map;
}

/** Without its images the map still draws each pin's disc. */
export async function addImages(map: WebMap): Promise<void> {
  await Promise.allSettled(
    Object.entries(MAP_IMAGES).map(async ([name, image]) => {
      const { data } = await map.loadImage(Asset.fromModule(image).uri);
      map.addImage(name, data);
    }),
  );
}

export function addOverlays(map: WebMap): void {
  for (const name of OVERLAYS) {
    map.addSource(name, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      ...(name === 'pins' && CLUSTERING),
    });
    for (const layer of OVERLAY_LAYERS[name]) map.addLayer(layer as LayerSpecification);
  }
  map.on('mouseenter', PIN_DISCS, () => (map.getCanvas().style.cursor = 'pointer'));
  map.on('mouseleave', PIN_DISCS, () => (map.getCanvas().style.cursor = ''));
}
