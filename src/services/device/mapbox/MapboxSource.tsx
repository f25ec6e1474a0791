import { ShapeSource } from '@rnmapbox/maps';
import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { PixelRatio, Platform } from 'react-native';

import { sizes } from '../../../theme';
import type { Coordinate, MapLayer, MapSource, MapViewport } from '../map';
import { buildClusterSums, isCluster, sortByDistance } from '../mapFeatures';
import { MapboxLayer } from './MapboxLayer';
import { useStableHandler } from './useStableHandler';

type PressHandler = NonNullable<ComponentProps<typeof ShapeSource>['onPress']>;

// Android measures the hitbox in physical pixels, and iOS in points.
const HITBOX_SIZE = sizes.touchTarget * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

const LayersContext = createContext<MapLayer[]>([]);

function SourceLayers({ sourceID }: { sourceID?: string }): ReactNode {
  return use(LayersContext).map((layer) => (
    <MapboxLayer key={layer.id} layer={layer} sourceID={sourceID} />
  ));
}

interface MapboxSourceProps {
  source: MapSource;
  onClusterPress: (expansion: MapViewport) => void;
}

/**
 * `ShapeSource` serialises its whole shape whenever any of its props changes. The layers therefore
 * reach it through context, and every prop except the shape keeps its identity.
 */
export function MapboxSource({ source, onClusterPress }: MapboxSourceProps): ReactNode {
  const { id, data, layers, cluster, onPress } = source;
  const shapeSource = useRef<ShapeSource>(null);
  const children = useMemo(() => <SourceLayers />, []);
  const [clusterProperties] = useState(() => cluster && buildClusterSums(cluster.summedProperties));

  const handlePress: PressHandler = useStableHandler(({ features, coordinates }) => {
    const sortedFeatures = sortByDistance(features, [coordinates.longitude, coordinates.latitude]);
    const nearest = sortedFeatures[0];
    if (!isCluster(nearest)) return onPress?.(sortedFeatures);

    const center = nearest.geometry.coordinates as Coordinate;
    shapeSource.current?.getClusterExpansionZoom(nearest).then(
      (zoom) => onClusterPress({ center, zoom }),
      () => undefined, // A data update dissolved the cluster after the press.
    );
  });

  return (
    <LayersContext value={layers}>
      <ShapeSource
        ref={shapeSource}
        id={id}
        shape={data}
        cluster={cluster !== undefined}
        clusterRadius={cluster?.radius}
        clusterMaxZoomLevel={cluster?.maxZoom}
        clusterProperties={clusterProperties}
        hitbox={HITBOX}
        onPress={onPress || cluster ? handlePress : undefined}
      >
        {children}
      </ShapeSource>
    </LayersContext>
  );
}
