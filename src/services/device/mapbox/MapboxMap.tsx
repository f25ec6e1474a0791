import { MapView, PointAnnotation, type MapState } from '@rnmapbox/maps';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import type { Coordinate, MapProps } from '../map';
import { MapHandle } from '../MapHandle';
import { MapboxCamera } from './MapboxCamera';
import { MapboxImages } from './MapboxImages';
import { MapboxMarker } from './MapboxMarker';
import { MapboxSource } from './MapboxSource';
import { useBasemapStyle } from './useBasemapStyle';
import { useStableHandler } from './useStableHandler';

const LOGO_WIDTH = 88;

export function MapboxMap(props: MapProps & { accessToken: string }): ReactNode {
  const { sources, marker, handles, insets, isInteractive, onStatusChange } = props;
  const basemap = useBasemapStyle(props.accessToken);
  const wasGestureActive = useRef(false);
  const ornamentBottom = Math.round(insets.bottom) + spacing.sm;

  useEffect(
    () => onStatusChange(basemap.hasFailed ? 'tilesFailed' : 'ready'),
    [basemap.hasFailed, onStatusChange],
  );

  // `MapView` makes a native call whenever one of its event handlers changes.
  const handleCameraChange = useStableHandler(({ gestures }: MapState) => {
    if (gestures.isGestureActive && !wasGestureActive.current) props.onGestureStart?.();
    wasGestureActive.current = gestures.isGestureActive;
  });

  const handleIdle = useStableHandler(({ properties }: MapState) => {
    wasGestureActive.current = false;
    props.onCameraIdle?.({ center: properties.center as Coordinate, zoom: properties.zoom });
  });

  return (
    <MapView
      {...basemap.styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      localizeLabels={{ locale: props.locale }}
      // A TextureView, unlike a SurfaceView, follows rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.md }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.md + LOGO_WIDTH }}
      onPress={({ geometry }) => props.onPress?.(geometry.coordinates as Coordinate)}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
      onDidFinishLoadingStyle={basemap.handleStyleLoad}
      onMapLoadingError={basemap.handleLoadError}
    >
      <MapboxCamera camera={props.camera} insets={insets} />
      <MapboxImages images={props.images} />
      {sources.map((source) => (
        <MapboxSource key={source.id} source={source} onClusterPress={props.onClusterPress} />
      ))}
      {marker && <MapboxMarker marker={marker} />}
      {handles?.map((coordinate, index) => (
        <PointAnnotation
          key={String(index)}
          id={`handle-${index}`}
          coordinate={coordinate}
          draggable
          onDragEnd={({ geometry }) =>
            props.onHandleDragEnd?.(index, geometry.coordinates as Coordinate)
          }
        >
          <MapHandle />
        </PointAnnotation>
      ))}
    </MapView>
  );
}
