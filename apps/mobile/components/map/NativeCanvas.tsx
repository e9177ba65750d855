import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as NativeMap,
  ViewAnnotation,
  type CameraRef,
  type GeoJSONSourceRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { MOVE_MS, type CanvasProps } from './canvas-props';
import { DraggableCup } from './DraggableCup';
import { toLatLon, toLngLat, ZOOMS } from './geometry';
import { CLUSTERING, MAP_IMAGES, OVERLAY_LAYERS, OVERLAYS } from './overlays';

// The same elements each time, so that a source serialises its data only when that changes.
const LAYERS = new Map(
  OVERLAYS.map((name) => [
    name,
    OVERLAY_LAYERS[name].map((layer) => <Layer key={layer.id} {...layer} />),
  ]),
);

// A source reports its features only with a handler. The press then bubbles up to the map.
function letBubble(): void {}

export function NativeCanvas({
  ref,
  label,
  mapStyle,
  start,
  overlays,
  draggablePin,
  onDragEnd,
  onPress,
  onViewChange,
  onFail,
}: CanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const pins = useRef<GeoJSONSourceRef>(null);
  const [initialView] = useState({ ...start.target, padding: start.padding });
  // The camera drops a move that comes before the map has loaded.
  const isLoaded = useRef(false);
  const earlyMove = useRef<() => void>(undefined);

  useImperativeHandle(ref, () => ({
    move: ({ target, padding }) => {
      const go = (): void =>
        void camera.current?.setStop({ ...target, padding, duration: MOVE_MS, easing: 'ease' });
      if (isLoaded.current) go();
      else earlyMove.current = go;
    },
    zoomBy: async (steps) => {
      const zoom = isLoaded.current ? await map.current?.getZoom() : undefined;
      if (zoom !== undefined) camera.current?.zoomTo(zoom + steps, { duration: MOVE_MS });
    },
    splitZoom: async (clusterId) => pins.current?.getClusterExpansionZoom(clusterId),
    members: async (clusterId, count) => pins.current?.getClusterLeaves(clusterId, count, 0),
  }));

  return (
    <NativeMap
      ref={map}
      testID="street-map"
      accessibilityLabel={label}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and shows through screen transitions.
      androidView="texture"
      // Unless this is set, a scrolling page on Android takes every drag up or down from the map.
      dragPan
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) =>
        onPress(toLatLon(nativeEvent.lngLat), 'features' in nativeEvent ? nativeEvent.features : [])
      }
      onRegionDidChange={({ nativeEvent: { center, zoom, bounds, userInteraction } }) =>
        onViewChange({ center: toLatLon(center), zoom, bounds }, userInteraction)
      }
      onDidFinishLoadingStyle={() => {
        isLoaded.current = true;
        earlyMove.current?.();
        earlyMove.current = undefined;
      }}
      // It also reports one missing file, with which the rest of the map still works.
      onDidFailLoadingMap={() => isLoaded.current || onFail()}
    >
      <Camera ref={camera} initialViewState={initialView} minZoom={ZOOMS.min} maxZoom={ZOOMS.max} />
      <Images images={MAP_IMAGES} />
      {OVERLAYS.map((name) => (
        <GeoJSONSource
          key={name}
          id={name}
          testID={`map-${name}`}
          data={overlays[name]}
          {...(name === 'pins' && { ...CLUSTERING, ref: pins, onPress: letBubble })}
        >
          {LAYERS.get(name)}
        </GeoJSONSource>
      ))}
      {draggablePin && (
        <ViewAnnotation
          draggable
          anchor="bottom"
          lngLat={toLngLat(draggablePin)}
          onDragEnd={({ nativeEvent }) => onDragEnd?.(toLatLon(nativeEvent.lngLat))}
        >
          <DraggableCup />
        </ViewAnnotation>
      )}
    </NativeMap>
  );
}
