import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MapProps } from '../../src/services/device/map';
import { createStyles, fontFamilies, spacing, useTheme } from '../../src/theme';
import { darkBasemap, lightBasemap } from './basemap';
import { BrowserHandle } from './BrowserHandle';
import { BrowserMarker } from './BrowserMarker';
import { BrowserSource } from './BrowserSource';
import { addImages, createMap } from './createMap';
import { dispatchPress } from './dispatchPress';

/** Draws the map contract with MapLibre, over a basemap of Chicago. */
export function BrowserMap(props: MapProps): ReactNode {
  const { sources, marker, handles, camera, images, isInteractive, onStatusChange } = props;
  const { top, bottom } = props.insets;
  const styles = useStyles();
  const basemap = useTheme().isDark ? darkBasemap : lightBasemap;
  const container = useRef<HTMLDivElement>(null);
  const hasCameraMoved = useRef(false);
  const [map, setMap] = useState<MapLibreMap>();

  const handleClick = useEffectEvent((event: MapMouseEvent) => dispatchPress(event, props));
  const handleGestureStart = useEffectEvent(() => props.onGestureStart?.());
  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) =>
    props.onCameraIdle?.({ center: movedMap.getCenter().toArray(), zoom: movedMap.getZoom() }),
  );

  useEffect(() => {
    const newMap = createMap(container.current!, isInteractive);
    newMap.on('load', () => void addImages(newMap, images).then(() => setMap(newMap)));
    newMap.on('click', (event) => void handleClick(event));
    newMap.on('movestart', (event) => event.originalEvent && handleGestureStart());
    newMap.on('moveend', () => handleMoveEnd(newMap));
    newMap.on('error', (event) => {
      if ('sourceId' in event) onStatusChange('tilesFailed');
      else console.error(event.error);
    });
    return () => newMap.remove();
  }, [images, isInteractive, onStatusChange]);

  useEffect(() => {
    if (!map || !camera) return;
    map.easeTo({
      center: camera.center,
      zoom: camera.zoom ?? map.getZoom(),
      bearing: camera.heading ?? 0,
      padding: { top, bottom, left: 0, right: 0 },
      duration: hasCameraMoved.current ? (camera.durationMs ?? 0) : 0,
      ...(camera.isLinear && { easing: (progress: number) => progress }),
    });
    hasCameraMoved.current = true;
  }, [map, camera, top, bottom]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: basemap.landColor }]}>
      <div ref={container} data-testid="map" aria-busy style={{ flex: 1 }} />
      {map && (
        <>
          {basemap.sources.map(({ id, url, layers }) => (
            <BrowserSource key={id} map={map} id={id} data={url} layers={layers} />
          ))}
          {sources.map((source) => (
            <BrowserSource key={source.id} map={map} {...source} />
          ))}
          {marker && <BrowserMarker map={map} marker={marker} />}
          {handles?.map((coordinate, index) => (
            <BrowserHandle
              key={index}
              map={map}
              coordinate={coordinate}
              onDragEnd={(newCoordinate) => props.onHandleDragEnd?.(index, newCoordinate)}
            />
          ))}
        </>
      )}
      <Text style={[styles.attribution, { bottom: bottom + spacing.xs }]}>© OpenStreetMap</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    left: spacing.md,
    pointerEvents: 'none',
    fontFamily: fontFamilies.regular,
    fontSize: 10,
    color: colors.textSecondary,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
