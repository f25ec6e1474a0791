import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { Coordinate } from '../../src/services/device/map';
import { MapHandle } from '../../src/services/device/MapHandle';

interface BrowserHandleProps {
  map: MapLibreMap;
  coordinate: Coordinate;
  onDragEnd: (coordinate: Coordinate) => void;
}

export function BrowserHandle({ map, coordinate, onDragEnd }: BrowserHandleProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const reportDragEnd = useEffectEvent(onDragEnd);
  const [lng, lat] = coordinate;

  useEffect(() => {
    const marker = new Marker({ element: element.current!, draggable: true });
    marker.setLngLat([lng, lat]).addTo(map);
    marker.on('dragend', () => reportDragEnd(marker.getLngLat().toArray()));
    return () => void marker.remove();
  }, [map, lng, lat]);

  // MapLibre moves the inner element into the map, so React needs the outer one to unmount.
  return (
    <div>
      <div ref={element} data-testid="map-handle">
        <MapHandle />
      </div>
    </div>
  );
}
