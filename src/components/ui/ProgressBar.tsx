import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles, durationsMs, radii, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  total: number;
  segments: { value: number; color: ColorName }[];
}

/** A stacked bar. It is decorative, so show its values as text beside it. */
export function ProgressBar({ total, segments }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : durationsMs.transition;

  return (
    <View style={styles.track}>
      {total > 0 &&
        segments.map(({ value, color }) => (
          <Animated.View
            key={color}
            style={{
              width: `${(100 * value) / total}%`,
              backgroundColor: colors[color],
              transitionProperty: 'width',
              transitionDuration,
            }}
          />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
