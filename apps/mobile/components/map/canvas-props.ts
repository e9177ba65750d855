import type { LatLon } from '@breakfast/contract';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import type { ComponentType, Ref } from 'react';
import type { CameraTarget, MapView } from './geometry';
import type { OverlayData } from './overlays';
import type { MapFiles } from './street-style';

export const MOVE_MS = 350;

export interface CameraMove {
  target: CameraTarget;
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface CanvasHandle {
  move: (move: CameraMove) => void;
  zoomBy: (steps: number) => void;
  /** The zoom at which a cluster comes apart. */
  splitZoom: (clusterId: number) => Promise<number | undefined>;
  members: (clusterId: number, count: number) => Promise<Feature[] | undefined>;
}

/** What differs between MapLibre Native and MapLibre GL JS. `StreetMap` does the rest. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  label: string;
  mapStyle: StyleSpecification;
  /** Read once. */
  start: CameraMove;
  overlays: OverlayData;
  draggablePin?: LatLon | null;
  onDragEnd?: (point: LatLon) => void;
  /** Gets the pins and clusters under the finger. */
  onPress: (point: LatLon, features: Feature[]) => void;
  onViewChange: (view: MapView, byGesture: boolean) => void;
  onFail: () => void;
}

export interface MapEngine {
  Canvas: ComponentType<CanvasProps>;
  /** Null where the files come from the server. */
  bundledFiles: MapFiles | null;
}
