import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../../theme';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: RefreshHandler;
}

/** The scrolling body of a screen, with screen padding and a gap between its children. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
