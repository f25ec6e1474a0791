import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';

/** Keeps a light status bar legible after the navy panel has scrolled away. Render it last. */
export function StatusBarBackground(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.background, { height: top }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.inverseSurface,
  },
}));
