import type { LatLon } from '@breakfast/contract';

/** As `GET /venues/pins` gives it. */
export type Pin = readonly [id: string, lat: number, lon: number];

/** West, south, east, north. */
export type Bounds = [number, number, number, number];

/** A point at a zoom (17 shows a block), a circle to fit, or points to fit. */
export type MapFocus =
  | { center: LatLon; zoom: number }
  | { center: LatLon; radiusKm: number }
  | { points: readonly LatLon[] };

export interface MapInsets {
  top?: number;
  bottom?: number;
}

export interface VisibleArea {
  center: LatLon;
  /** Half of the map's longer side. */
  radiusKm: number;
}

export interface WalkLines {
  /** Along streets and paths. */
  onPath: readonly LatLon[];
  /** The straight stretches to and from it, which nobody has mapped. */
  offPath: readonly (readonly LatLon[])[];
}

export interface StreetMapProps {
  /** The map's name for screen readers. */
  label: string;
  /** The camera moves when its values change, and otherwise stays where the user put it. */
  focus: MapFocus;
  /** Changing it returns the camera to an unchanged focus. */
  focusKey?: string | number;
  /** Pixels that other things cover. The focus and the zoom buttons keep clear of them. */
  insets?: MapInsets;
  /** Clustered. Keep the same array between renders. */
  pins?: readonly Pin[];
  /** Drawn large and above the rest, whether or not it is among `pins`. */
  selectedPin?: Pin | null;
  /** Pins that share a spot show as a count, and taps go through them in turn. */
  onPinPress?: (pin: Pin) => void;
  /** A tap beside the pins. */
  onPress?: (point: LatLon) => void;
  /** Only for moves that the user made. */
  onMoved?: (area: VisibleArea) => void;
  /** Where the person is. */
  position?: LatLon | null;
  /** Where a search or a walk starts, when that is not the person. */
  origin?: LatLon | null;
  /** Keep the same object between renders. */
  walk?: WalkLines | null;
  /** Leaves the map to a card that lies over it. */
  hidesZoom?: boolean;
  draggablePin?: LatLon | null;
  onDragEnd?: (point: LatLon) => void;
}
