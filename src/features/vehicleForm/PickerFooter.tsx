import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, ErrorBanner, RowGroupSkeleton, SkeletonGroup } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';

interface PickerFooterProps {
  /** The query that loads the picker's options. */
  query: UseQueryResult;
  addLabel: string;
  onAdd: () => void;
}

/** Shows the loading and error states of a picker's options, and then a button that adds one. */
export function PickerFooter({ query, addLabel, onAdd }: PickerFooterProps): ReactNode {
  const { isOnline } = useConnectivity();

  if (query.data) {
    return (
      <Button variant="tonal" icon="add" label={addLabel} isDisabled={!isOnline} onPress={onAdd} />
    );
  }
  if (query.error) return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup>
      <RowGroupSkeleton />
    </SkeletonGroup>
  );
}
