import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../../theme';
import { useBottomPadding } from './useBottomPadding';

const RING_DIAMETERS = [150, 250, 350, 450];

interface PanelProps extends ViewProps {
  /** The screen edge that the panel is attached to. The panel pads that edge's safe area. */
  edge?: 'top' | 'bottom';
  /** The centre of the decorative rings. */
  rings?: 'corner' | 'center';
}

/** The navy panel. With `edge="top"`, set `statusBarStyle="light"` on the screen. */
export function Panel({
  edge = 'top',
  rings,
  style,
  children,
  ...viewProps
}: PanelProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const edgeStyle =
    edge === 'top' ? [styles.top, { paddingTop }] : [styles.bottom, { paddingBottom }];

  return (
    <View {...viewProps} style={[styles.panel, edgeStyle, style]}>
      {rings && (
        <View
          style={[
            styles.rings,
            rings === 'corner' ? [styles.cornerRings, { top: paddingTop }] : styles.centerRings,
          ]}
        >
          {RING_DIAMETERS.map((diameter) => (
            <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
  top: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  bottom: {
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  rings: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  cornerRings: { right: spacing.screen, width: 48, height: 48 },
  centerRings: { top: 0, right: 0, bottom: 0, left: 0 },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    borderRadius: radii.full,
    opacity: 0.6,
  },
}));
