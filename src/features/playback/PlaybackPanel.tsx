import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { Text, useBottomPadding } from '../../components/ui';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { formatTimeRange } from './format';
import type { Period } from './period';

interface PlaybackPanelProps extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  period: Period;
}

/** The surface below the map. It names a custom range, which is too long for the header. */
export function PlaybackPanel({ period, onLayout, children }: PlaybackPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.panel} onLayout={onLayout}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {period.kind === 'range' && (
          <Text variant="label" weight="medium" color="textSecondary" align="center">
            {formatTimeRange(period.start, period.end)}
          </Text>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    ...floatingShadow,
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '70%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
}));
