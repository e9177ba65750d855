import type { LatLon } from '@breakfast/contract';
import type { FeatureCollection } from 'geojson';
import { Marker, type GeoJSONSource, type Map as WebMap } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Spinner } from '@/components/shared/Spinner';
import type { CanvasProps } from './canvas-props';
import { DraggableCup } from './DraggableCup';
import { toLatLon } from './geometry';
import { OVERLAYS, type Overlay } from './overlays';
import { addImages, addOverlays, createWebMap, moveCamera, pinsAt, viewOf } from './web-map';

function OverlaySource(props: { map: WebMap; name: Overlay; data: FeatureCollection }): ReactNode {
  const { map, name, data } = props;
  useEffect(() => void map.getSource<GeoJSONSource>(name)?.setData(data), [map, name, data]);
  return null;
}

interface DraggablePinProps extends Pick<CanvasProps, 'onDragEnd'> {
  map: WebMap;
  point: LatLon;
}

function DraggablePin({ map, point: { lat, lon }, onDragEnd }: DraggablePinProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);
  useEffect(() => {
    if (!element.current) return;
    const added = new Marker({ element: element.current, anchor: 'bottom', draggable: true });
    marker.current = added.setLngLat(map.getCenter()).addTo(map);
    return () => void added.remove();
  }, [map]);
  useEffect(() => void marker.current?.setLngLat([lon, lat]), [map, lat, lon]);
  useEffect(() => {
    const added = marker.current;
    return added?.on('dragend', () => onDragEnd?.(toLatLon(added.getLngLat().toArray())))
      .unsubscribe;
  });
  // MapLibre moves the inner element into the map. React only ever removes the outer one.
  return (
    <div>
      <div ref={element} style={{ cursor: 'grab' }}>
        <DraggableCup />
      </div>
    </div>
  );
}

export function WebCanvas({ ref, label, overlays, ...props }: CanvasProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const created = useRef<WebMap>(null);
  const [ready, setReady] = useState<WebMap | null>(null);
  // Until the land has come the map is all sea, so it stays hidden.
  const [isDrawn, setDrawn] = useState(false);
  // The map outlives each render, and its listeners call the newest handlers.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const map = container.current && createWebMap(container.current, latest.current);
    if (!map) return latest.current.onFail();
    created.current = map;
    map.on('moveend', ({ originalEvent }) =>
      latest.current.onViewChange(viewOf(map), originalEvent !== undefined),
    );
    for (const event of ['load', 'error'] as const) void map.once(event, () => setDrawn(true));
    void map.once('style.load', async () => {
      await addImages(map);
      if (created.current !== map) return;
      addOverlays(map);
      map.on('click', ({ point, lngLat, originalEvent }) => {
        if (originalEvent.target !== map.getCanvas()) return;
        latest.current.onPress(toLatLon(lngLat.toArray()), pinsAt(map, point));
      });
      setReady(map);
    });
    return () => {
      created.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => created.current?.getCanvas().setAttribute('aria-label', label), [label]);

  useImperativeHandle(ref, () => {
    const pins = (): GeoJSONSource | undefined => created.current?.getSource('pins');
    return {
      move: (move) => created.current && moveCamera(created.current, move),
      zoomBy: (steps) => created.current?.zoomTo(created.current.getZoom() + steps),
      splitZoom: async (clusterId) => pins()?.getClusterExpansionZoom(clusterId),
      members: async (clusterId, count) => pins()?.getClusterLeaves(clusterId, count, 0),
    };
  });

  return (
    <>
      {!isDrawn && <Spinner />}
      <div ref={container} style={{ position: 'absolute', inset: 0, opacity: isDrawn ? 1 : 0 }} />
      {ready &&
        OVERLAYS.map((name) => (
          <OverlaySource key={name} map={ready} name={name} data={overlays[name]} />
        ))}
      {ready && props.draggablePin && (
        <DraggablePin map={ready} point={props.draggablePin} onDragEnd={props.onDragEnd} />
      )}
    </>
  );
}
