import { isCovered, type LatLon } from '@breakfast/contract';
import type { Feature } from 'geojson';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { CameraMove, CanvasHandle, MapEngine } from './canvas-props';
import { centerOf, targetOf, visibleArea, type CameraTarget, type MapView } from './geometry';
import type { StreetMapProps } from './map-props';
import { MapControls } from './MapControls';
import { useOverlays } from './overlays';
import { meaningOfPress, nearestFeature } from './pressed';
import { streetStyle, type MapFiles } from './street-style';

/** Around what the camera fits. A walk's two ends also keep clear of the credit and the buttons. */
const MARGINS = { area: { across: 16, down: 16 }, points: { across: 68, down: 44 } };

interface LoadedMapProps extends StreetMapProps {
  Canvas: MapEngine['Canvas'];
  files: MapFiles;
  onFail: () => void;
}

export function LoadedMap({ Canvas, files, onFail, ...props }: LoadedMapProps): ReactNode {
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const canvas = useRef<CanvasHandle>(null);
  const mapStyle = useMemo(() => streetStyle(files), [files]);
  const overlays = useOverlays(props);
  const target = targetOf(props.focus);
  const [center, setCenter] = useState(centerOf(target));
  const isLedByUser = useRef(false);
  const lastView = useRef('');

  const { across, down } = MARGINS['points' in props.focus ? 'points' : 'area'];
  const moveTo = (to: CameraTarget): CameraMove => ({
    target: to,
    padding: { top: top + down, right: across, bottom: bottom + down, left: across },
  });

  const wanted = JSON.stringify([target, props.focusKey]);
  const followed = useRef(wanted);
  useEffect(() => {
    if (followed.current === wanted) return;
    followed.current = wanted;
    isLedByUser.current = false;
    canvas.current?.move(moveTo(target));
  });

  function viewChanged(view: MapView, byGesture: boolean): void {
    // A map that is only resized reports its view too.
    const where = JSON.stringify([view.center, view.zoom]);
    if (where === lastView.current) return;
    lastView.current = where;
    setCenter(view.center);
    if (byGesture || isLedByUser.current) props.onMoved?.(visibleArea(view));
  }

  async function pressed(point: LatLon, features: Feature[]): Promise<void> {
    const feature = nearestFeature(features, point);
    if (!feature || !canvas.current) return props.onPress?.(point);
    // A cluster may be gone by the time it is asked about, when new pins have just come.
    const meaning = await meaningOfPress(feature, canvas.current, props.selectedPin?.[0]).catch(
      () => undefined,
    );
    if (!meaning) return;
    if ('zoomTo' in meaning) {
      isLedByUser.current = true;
      return canvas.current?.move(moveTo(meaning.zoomTo));
    }
    const pin = props.pins?.find(([id]) => id === meaning.pinId);
    if (pin) props.onPinPress?.(pin);
  }

  function zoom(steps: number): void {
    isLedByUser.current = true;
    canvas.current?.zoomBy(steps);
  }

  return (
    <>
      <Canvas
        ref={canvas}
        label={props.label}
        mapStyle={mapStyle}
        start={moveTo(target)}
        overlays={overlays}
        draggablePin={props.draggablePin}
        onDragEnd={props.onDragEnd}
        onPress={pressed}
        onViewChange={viewChanged}
        onFail={onFail}
      />
      <MapControls
        bottom={bottom}
        hasDetail={files.archives.some((archive) => isCovered(archive, center))}
        onZoom={props.hidesZoom ? undefined : zoom}
      />
    </>
  );
}
