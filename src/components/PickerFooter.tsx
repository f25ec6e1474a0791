import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, RowGroupSkeleton, SkeletonGroup, Text } from './ui';
import { useConnectivity } from '../context/connectivity';
import { spacing } from '../theme';

interface PickerFooterProps {
  /** The query that loads the picker's options. */
  query: UseQueryResult;
  note?: string;
  addLabel: string;
  onAdd: () => void;
}

/** Shows the loading and error states of a picker's options, and then a button that adds one. */
export function PickerFooter({ query, note, addLabel, onAdd }: PickerFooterProps): ReactNode {
  const { isOnline } = useConnectivity();

  if (query.data) {
    return (
      <View style={styles.footer}>
        {note && (
          <Text variant="label" color="textSecondary">
            {note}
          </Text>
        )}
        <Button
          variant="tonal"
          icon="add"
          label={addLabel}
          isDisabled={!isOnline}
          onPress={onAdd}
        />
      </View>
    );
  }
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup>
      <RowGroupSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
