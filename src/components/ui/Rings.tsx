import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii } from '../../theme';

const DEFAULT_DIAMETERS = [150, 250, 350, 450];

/** The navy panel's decorative circles, centred on the parent view and overflowing it. */
export function Rings({ diameters = DEFAULT_DIAMETERS }: { diameters?: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.rings]}>
      {diameters.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rings: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    borderRadius: radii.full,
    opacity: 0.6,
  },
}));
