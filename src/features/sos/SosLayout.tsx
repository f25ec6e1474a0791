import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../../components/ui';
import { createStyles, spacing } from '../../theme';

interface SosLayoutProps extends PropsWithChildren {
  panel: ReactNode;
  isScrollEnabled?: boolean;
}

/** A navy panel and the content below it. They scroll together, so that large text fits. */
export function SosLayout({ panel, isScrollEnabled, children }: SosLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScrollContent
        bounces={false}
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={styles.scrollContent}
      >
        {panel}
        <View style={styles.body}>{children}</View>
      </ScrollContent>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { paddingHorizontal: 0, gap: spacing.lg },
  body: { gap: spacing.md, paddingHorizontal: spacing.screen },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.inverseSurface,
  },
}));
