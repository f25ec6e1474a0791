import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MapCanvas } from './MapCanvas';
import { buildPinSource, type Pin } from './sources';
import { CAMERA_DURATION_MS, STREET_ZOOM } from './useCameraControl';

interface LocationMapProps extends Pick<Pin, 'coordinate' | 'image' | 'heading'> {
  height: number;
  accessibilityLabel: string;
}

/** A non-interactive map of one pin, for a card. */
export function LocationMap(props: LocationMapProps): ReactNode {
  const { image, heading, height, accessibilityLabel } = props;
  const [lng, lat] = props.coordinate;

  const { sources, camera } = useMemo(() => {
    const pin: Pin = { coordinate: [lng, lat], image, heading };
    return {
      sources: [buildPinSource('location', [pin])],
      camera: { center: pin.coordinate, zoom: STREET_ZOOM, durationMs: CAMERA_DURATION_MS },
    };
  }, [lng, lat, image, heading]);

  return (
    <View style={{ height }}>
      <MapCanvas
        accessibilityLabel={accessibilityLabel}
        sources={sources}
        camera={camera}
        isInteractive={false}
      />
    </View>
  );
}
