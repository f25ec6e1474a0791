import { ShapeSource } from '@rnmapbox/maps';
import { featureCollection } from '@turf/helpers';
import { useRef, useState, type ReactNode } from 'react';

import type { MapMarker } from '../map';
import {
  MARKER_LABEL_SOURCE_ID,
  MARKER_SOURCE_ID,
  useMarkerAnimation,
} from '../mapMarkerAnimation';
import { MapboxLayer } from './MapboxLayer';

/** Frames of a move go straight to the native sources. Only the last one goes through React. */
export function MapboxMarker({ marker }: { marker: MapMarker }): ReactNode {
  const markerSource = useRef<ShapeSource>(null);
  const labelSource = useRef<ShapeSource>(null);
  const [lastFrame, setLastFrame] = useState(() => featureCollection([]));

  useMarkerAnimation(marker, (frame, isLast) => {
    const shape = JSON.stringify(frame);
    markerSource.current?.setNativeProps({ id: MARKER_SOURCE_ID, shape });
    labelSource.current?.setNativeProps({ id: MARKER_LABEL_SOURCE_ID, shape });
    if (isLast) setLastFrame(frame);
  });

  return (
    <>
      <ShapeSource ref={markerSource} id={MARKER_SOURCE_ID} shape={lastFrame}>
        {marker.layers.map((layer) => (
          <MapboxLayer key={layer.id} layer={layer} />
        ))}
      </ShapeSource>
      <ShapeSource ref={labelSource} id={MARKER_LABEL_SOURCE_ID} shape={lastFrame}>
        {marker.labelLayers.map((layer) => (
          <MapboxLayer key={layer.id} layer={layer} />
        ))}
      </ShapeSource>
    </>
  );
}
