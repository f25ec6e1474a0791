import { ShapeSource } from '@rnmapbox/maps';
import { featureCollection } from '@turf/helpers';
import { useRef, type ReactNode } from 'react';

import type { MapMarker } from '../map';
import {
  MARKER_LABEL_SOURCE_ID,
  MARKER_SOURCE_ID,
  useMarkerAnimation,
} from '../mapMarkerAnimation';
import { MapboxLayer } from './MapboxLayer';

const INITIAL_SHAPE = featureCollection([]);

export function MapboxMarker({ marker }: { marker: MapMarker }): ReactNode {
  const markerSource = useRef<ShapeSource>(null);
  const labelSource = useRef<ShapeSource>(null);

  useMarkerAnimation(marker, (frame) => {
    const shape = JSON.stringify(frame);
    markerSource.current?.setNativeProps({ id: MARKER_SOURCE_ID, shape });
    labelSource.current?.setNativeProps({ id: MARKER_LABEL_SOURCE_ID, shape });
  });

  return (
    <>
      <ShapeSource ref={markerSource} id={MARKER_SOURCE_ID} shape={INITIAL_SHAPE}>
        {marker.layers.map((layer) => (
          <MapboxLayer key={layer.id} layer={layer} />
        ))}
      </ShapeSource>
      <ShapeSource ref={labelSource} id={MARKER_LABEL_SOURCE_ID} shape={INITIAL_SHAPE}>
        {marker.labelLayers.map((layer) => (
          <MapboxLayer key={layer.id} layer={layer} />
        ))}
      </ShapeSource>
    </>
  );
}
