import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => Promise<unknown> };

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  /** An infinite query whose next page loads near the end of the list. */
  pagination?: Pagination;
}

/** A virtualised list of cards with screen padding, pull to refresh and pagination. */
export function List<Item>({
  onRefresh,
  pagination,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetchingNextPage) void pagination.fetchNextPage();
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchoring would insert a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={
        pagination?.hasNextPage ? <NextPageFooter pagination={pagination} /> : null
      }
      {...listProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function NextPageFooter({ pagination }: { pagination: Pagination }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.footer}>
      {pagination.isFetchNextPageError && !pagination.isFetchingNextPage ? (
        <Button
          variant="text"
          icon="refresh"
          label={t('retry')}
          onPress={() => void pagination.fetchNextPage()}
        />
      ) : (
        <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  separator: { height: spacing.sm },
  footer: { minHeight: 64, justifyContent: 'center' },
});
