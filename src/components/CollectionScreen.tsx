import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../context/authentication';
import { useConnectivity } from '../context/connectivity';
import { spacing } from '../theme';
import { ConnectivityBanner } from './ConnectivityBanner';
import {
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  type IconName,
} from './ui';

interface CollectionScreenProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  emptyState: { icon: IconName; title: string; message: string };
  addLabel: string;
  onAdd: () => void;
  /** Renders a list that has at least one item. */
  children: (items: Item[]) => ReactNode;
}

/** The frame and the loading, empty, error and offline states of a list that a company owns. */
export function CollectionScreen<Item>(props: CollectionScreenProps<Item>): ReactNode {
  const { title, query, emptyState, addLabel, onAdd, children: renderList } = props;
  const { t } = useTranslation(['navigation', 'common']);
  const company = useCurrentUser().companyName ?? '';
  const { isOnline } = useConnectivity();
  const count = query.data?.length;
  const addButtonProps = { icon: 'add', isDisabled: !isOnline, onPress: onAdd } as const;

  return (
    <Screen
      title={title}
      subtitle={count ? t('common:companyCount', { count, company }) : undefined}
      action={
        count ? (
          <IconButton {...addButtonProps} variant="primary" accessibilityLabel={addLabel} />
        ) : null
      }
    >
      {query.data && (
        <ConnectivityBanner message={t('connectivity.readOnly')} style={styles.banner} />
      )}
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(items) =>
          items.length > 0 ? (
            renderList(items)
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState {...emptyState}>
                <Button {...addButtonProps} label={addLabel} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
