import type { GeoJSONSource, MapMouseEvent, PointLike } from 'maplibre-gl';

import type { Coordinate, MapProps } from '../../src/services/device/map';
import { isCluster, sortByDistance } from '../../src/services/device/mapFeatures';
import { sizes } from '../../src/theme';

const HITBOX_RADIUS = sizes.touchTarget / 2;

/** Like @rnmapbox/maps, gives a press to the top pressable source under it, or else to the map. */
export async function dispatchPress(event: MapMouseEvent, props: MapProps): Promise<void> {
  const { target: map, point, lngLat, originalEvent } = event;
  const isOnHandle = originalEvent.target !== map.getCanvas();
  if (isOnHandle) return;

  const hitbox: [PointLike, PointLike] = [
    [point.x - HITBOX_RADIUS, point.y - HITBOX_RADIUS],
    [point.x + HITBOX_RADIUS, point.y + HITBOX_RADIUS],
  ];
  const pressableSources = props.sources.filter((source) => source.onPress ?? source.cluster);

  for (const source of pressableSources.reverse()) {
    const layers = source.layers.map((layer) => layer.id);
    const features = sortByDistance(
      map.queryRenderedFeatures(hitbox, { layers }),
      lngLat.toArray(),
    );
    const nearest = features[0];
    if (!nearest) continue;
    if (!isCluster(nearest)) return source.onPress?.(features);

    const clusterId = nearest.properties?.cluster_id as number;
    const zoom = await map.getSource<GeoJSONSource>(source.id)!.getClusterExpansionZoom(clusterId);
    return props.onClusterPress({ center: nearest.geometry.coordinates as Coordinate, zoom });
  }
  props.onPress?.(lngLat.toArray());
}
