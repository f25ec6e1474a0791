import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, StatusBarBackground } from '../../components/ui';
import { spacing } from '../../theme';

interface SosLayoutProps extends PropsWithChildren {
  panel: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  isScrollEnabled?: boolean;
}

/** A navy panel and the content below it. They scroll together, so that large text fits. */
export function SosLayout({ panel, footer, isScrollEnabled, children }: SosLayoutProps): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <ScrollContent
        bounces={false}
        scrollEnabled={isScrollEnabled}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.scrollContent}
      >
        {panel}
        <View style={styles.body}>{children}</View>
      </ScrollContent>
      {footer && <View style={styles.footer}>{footer}</View>}
      {isScrolled && <StatusBarBackground />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: spacing.lg, paddingHorizontal: 0, paddingBottom: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
