import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Explains why there is no content. `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  style,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 310, marginTop: spacing.sm },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 310, marginTop: spacing.xl },
});
