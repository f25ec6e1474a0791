import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { ReactNode } from 'react';

import type { MapMarker } from '../../src/services/device/map';
import {
  MARKER_LABEL_SOURCE_ID,
  MARKER_SOURCE_ID,
  useMarkerAnimation,
} from '../../src/services/device/mapMarkerAnimation';
import { BrowserSource } from './BrowserSource';

export function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactNode {
  useMarkerAnimation(marker, (frame) => {
    void map.getSource<GeoJSONSource>(MARKER_SOURCE_ID)?.setData(frame);
    void map.getSource<GeoJSONSource>(MARKER_LABEL_SOURCE_ID)?.setData(frame);
  });

  return (
    <>
      <BrowserSource map={map} id={MARKER_SOURCE_ID} layers={marker.layers} />
      <BrowserSource map={map} id={MARKER_LABEL_SOURCE_ID} layers={marker.labelLayers} />
    </>
  );
}
