import { useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/services';
import { useLanguage } from '../../i18n';
import type { MapInsets, MapProps, MapStatus } from '../../services/device/map';
import { createStyles } from '../../theme';
import { mapImages } from './images';
import { MapStatusNotice } from './MapStatusNotice';
import { useCameraControl, type CameraRequest } from './useCameraControl';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };
const MAP_LOCALES = { en: 'en', zh: 'zh-Hans' };
const COMPACT_HEIGHT = 200;

type ManagedProp = 'camera' | 'images' | 'locale' | 'onClusterPress' | 'onStatusChange';

interface MapCanvasProps extends Partial<Omit<MapProps, ManagedProp>> {
  accessibilityLabel: string;
  /** Applied each time its identity changes. */
  camera?: CameraRequest;
}

/** The map that screens render. It fills its parent and reports its own failures. */
export function MapCanvas({
  accessibilityLabel,
  camera: cameraRequest,
  sources = [],
  marker,
  insets = NO_INSETS,
  isInteractive = true,
  onGestureStart,
  ...mapProps
}: MapCanvasProps): ReactNode {
  const { MapView } = useServices();
  const { language } = useLanguage();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [status, setStatus] = useState<MapStatus>('ready');
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const visibleHeight = size.height - insets.top - insets.bottom;
  const { camera, releaseCamera, expandCluster } = useCameraControl(
    cameraRequest,
    size.width,
    visibleHeight,
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isHidden = layout.height === 0;
    if (!isHidden) setSize(layout);
  }

  return (
    <View style={styles.canvas} onLayout={handleLayout}>
      {/* A sibling, because a labelled parent would hide the attribution from screen readers. */}
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
      <MapView
        {...mapProps}
        sources={sources}
        marker={marker && isMotionReduced ? { ...marker, durationMs: 0 } : marker}
        camera={camera}
        insets={insets}
        images={mapImages}
        isInteractive={isInteractive}
        locale={MAP_LOCALES[language]}
        onGestureStart={() => {
          releaseCamera();
          onGestureStart?.();
        }}
        onClusterPress={(expansion) => {
          expandCluster(expansion);
          onGestureStart?.();
        }}
        onStatusChange={setStatus}
      />
      {status !== 'ready' && (
        <MapStatusNotice
          status={status}
          insets={insets}
          isCompact={visibleHeight < COMPACT_HEIGHT}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceVariant },
}));
