import { featureCollection } from '@turf/helpers';
import type { GeoJSON } from 'geojson';
import type {
  AddLayerObject,
  FilterSpecification,
  GeoJSONSource,
  Map as MapLibreMap,
} from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';

import type { MapLayer, MapSource } from '../../src/services/device/map';
import { buildClusterSums } from '../../src/services/device/mapFeatures';
import { convertStyle } from './layerConversion';

interface BrowserSourceProps extends Pick<MapSource, 'id' | 'layers' | 'cluster'> {
  map: MapLibreMap;
  /** GeoJSON or its URL. When omitted, the parent calls `setData` itself. */
  data?: GeoJSON | string;
}

/** Makes `layers` the layers of the source. MapLibre ignores a value that has not changed. */
function applyLayers(map: MapLibreMap, sourceId: string, layers: MapLayer[]): void {
  for (const layerId of map.getLayersOrder()) {
    const isInSource = map.getLayer(layerId)?.source === sourceId;
    if (isInSource && !layers.some(({ id }) => id === layerId)) map.removeLayer(layerId);
  }

  for (const { id, type, filter, style, belowLayerId } of layers) {
    const { layout, paint } = convertStyle(style);
    if (!map.getLayer(id))
      map.addLayer({ id, type, source: sourceId } as AddLayerObject, belowLayerId);
    map.setFilter(id, filter as FilterSpecification | undefined);
    for (const [name, value] of Object.entries(layout)) {
      map.setLayoutProperty(id, name as never, value as never);
    }
    for (const [name, value] of Object.entries(paint)) {
      map.setPaintProperty(id, name as never, value as never);
    }
  }
}

export function BrowserSource({ map, id, data, layers, cluster }: BrowserSourceProps): ReactNode {
  const [clusterOptions] = useState(
    () =>
      cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
        clusterProperties: buildClusterSums(cluster.summedProperties),
      },
  );

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: featureCollection([]), ...clusterOptions });
    return () => {
      // When the whole map unmounts, React removes it before its sources.
      if (!map.getCanvas().isConnected) return;
      applyLayers(map, id, []);
      map.removeSource(id);
    };
  }, [map, id, clusterOptions]);

  useEffect(() => {
    if (data) void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);

  useEffect(() => applyLayers(map, id, layers), [map, id, layers]);

  return null;
}
