import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { ListSkeleton, QueryView, Screen, ScrollContent } from '../components/ui';
import { AlarmFilterButton } from '../features/alarms/AlarmFilterButton';
import { AlarmFilterChips } from '../features/alarms/AlarmFilterChips';
import { AlarmList } from '../features/alarms/AlarmList';
import { NoAlarms } from '../features/alarms/NoAlarms';
import { useAlarms } from '../features/alarms/queries';
import type { AlarmFilters } from '../features/alarms/types';
import { useMarkAlarmsRead } from '../features/alarms/useMarkAlarmsRead';
import { queryKeys } from '../lib/queryKeys';
import type { StackScreenProps } from '../lib/routes';
import { spacing } from '../theme';

export function AlarmsScreen({ route }: StackScreenProps<'Alarms'>): ReactNode {
  const { t } = useTranslation('alarms');
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [filters, setFilters] = useState<AlarmFilters>({ vehicleId: route.params?.vehicleId });
  const query = useAlarms(filters);
  const isFiltered = Object.values(filters).some(Boolean);
  // The server marks every alarm as read, including those that a filter or an old cache hides.
  const showsAllAlarms = isFocused && !isFiltered && query.isSuccess && !query.isFetching;
  const markedIds = useMarkAlarmsRead(query.data ?? [], showsAllAlarms);
  const refreshAlarms = () => queryClient.invalidateQueries({ queryKey: queryKeys.alarms.all });

  return (
    <Screen
      title={t('title')}
      action={<AlarmFilterButton filters={filters} onChange={setFilters} />}
    >
      <ConnectivityBanner style={styles.banner} />
      <AlarmFilterChips filters={filters} onChange={setFilters} />
      {/* The key resets the scroll offset when the filters change. */}
      <QueryView
        key={JSON.stringify(filters)}
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <ListSkeleton />
          </View>
        }
      >
        {(alarms) =>
          alarms.length > 0 ? (
            <AlarmList
              alarms={alarms}
              highlightedIds={markedIds}
              pagination={query}
              onRefresh={refreshAlarms}
            />
          ) : (
            <ScrollContent onRefresh={refreshAlarms}>
              <NoAlarms
                isFiltered={isFiltered}
                vehicleId={filters.vehicleId}
                onClearFilters={() => setFilters({})}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
  skeleton: { flex: 1, paddingTop: spacing.sm },
});
