import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, sizes, spacing } from '../../theme';
import { Rings } from './Rings';
import { useBottomPadding } from './useBottomPadding';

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
      {rings === 'center' && <Rings />}
      {rings === 'corner' && (
        <View style={[styles.corner, { top: paddingTop }]}>
          <Rings />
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
  corner: {
    position: 'absolute',
    right: spacing.screen,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    pointerEvents: 'none',
  },
}));
