import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { List, SectionHeader } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDay } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import { AlarmCard } from './AlarmCard';
import type { AlarmSummary } from './types';

const CLOCK_INTERVAL_MS = 10_000;

interface AlarmListProps extends Pick<ComponentProps<typeof List>, 'onRefresh' | 'pagination'> {
  alarms: AlarmSummary[];
  /** Alarms that stay highlighted although they are no longer unread. */
  highlightedIds: ReadonlySet<string>;
}

/** The first alarm of each day has that day as its header. */
export function AlarmList({ alarms, highlightedIds, ...listProps }: AlarmListProps): ReactNode {
  const navigation = useNavigation();
  const now = useServerTime(CLOCK_INTERVAL_MS);

  function renderAlarm(alarm: AlarmSummary, previousAlarm?: AlarmSummary): ReactElement {
    const isFirstOfDay = !previousAlarm || !isSameDay(previousAlarm.startedAt, alarm.startedAt);
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeader title={capitalizeText(formatDay(alarm.startedAt, now))} />}
        <AlarmCard
          alarm={alarm}
          isNew={alarm.isUnread || highlightedIds.has(alarm.id)}
          now={now}
          onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
        />
      </View>
    );
  }

  return (
    <List
      {...listProps}
      data={alarms}
      keyExtractor={(alarm) => alarm.id}
      renderItem={({ item, index }) => renderAlarm(item, alarms[index - 1])}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
});
