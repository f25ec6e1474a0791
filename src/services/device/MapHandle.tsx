import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes } from '../../theme';

/** A draggable point, inside a transparent area large enough for a thumb. */
export function MapHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={styles.point} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  point: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.brand,
    backgroundColor: colors.onFill,
  },
}));
