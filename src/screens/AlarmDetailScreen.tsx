import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  LoadError,
  RowGroupSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../components/ui';
import { AlarmMap } from '../features/alarms/AlarmMap';
import { AlarmPanel } from '../features/alarms/AlarmPanel';
import { useAlarm, useListedAlarm } from '../features/alarms/queries';
import { useMarkSingleAlarmRead } from '../features/alarms/useMarkAlarmsRead';
import type { StackScreenProps } from '../lib/routes';
import { isNotFoundError } from '../services/api/errors';
import { radii, sizes } from '../theme';

export function AlarmDetailScreen({
  navigation,
  route,
}: StackScreenProps<'AlarmDetail'>): ReactNode {
  const { t } = useTranslation('alarms');
  const detailQuery = useAlarm(route.params.alarmId);
  const listedAlarm = useListedAlarm(route.params.alarmId);
  const { data: alarm = listedAlarm, error, refetch } = detailQuery;
  // A cached alarm may have been read since.
  useMarkSingleAlarmRead(detailQuery.isFetching || error ? undefined : alarm);

  if (alarm && !isNotFoundError(error)) {
    return (
      <Screen>
        <AlarmMap alarm={alarm} />
        <AlarmPanel alarm={alarm} detailQuery={detailQuery} />
      </Screen>
    );
  }

  function renderPlaceholder(): ReactNode {
    if (isNotFoundError(error)) {
      return (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
        >
          <Button label={t('filters.clear')} onPress={() => navigation.popTo('Alarms')} />
        </EmptyState>
      );
    }
    if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
    return (
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.card} />
        <RowGroupSkeleton rowCount={1} />
        <Skeleton height={sizes.control} radius={radii.control} />
        <RowGroupSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <Screen title={t('detail.title')}>
      <ScrollContent>{renderPlaceholder()}</ScrollContent>
    </Screen>
  );
}
