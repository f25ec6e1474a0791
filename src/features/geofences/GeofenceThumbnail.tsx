import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import type { Coordinate } from '../../services/device/map';
import { radii, useTheme } from '../../theme';
import { projectVertices } from './polygons';

const OUTLINE_SCALE = 0.64;

interface GeofenceThumbnailProps {
  polygon: Coordinate[];
  size: number;
}

export function GeofenceThumbnail({ polygon, size }: GeofenceThumbnailProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={{ borderRadius: radii.control, backgroundColor: colors.primaryContainer }}
    >
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Polygon
          points={projectVertices(polygon, size * OUTLINE_SCALE).join(' ')}
          fill={colors.primary}
          fillOpacity={0.16}
          stroke={colors.primary}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
