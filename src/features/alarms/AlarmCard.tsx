import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Dot, IconTile, Text } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { formatTime } from '../../lib/formatTime';
import { spacing } from '../../theme';
import { alarmStateTones, alarmTypeIcons } from './alarmAppearance';
import { summarizeAlarm } from './describeAlarm';
import type { AlarmSummary } from './types';

interface AlarmCardProps {
  alarm: AlarmSummary;
  isNew: boolean;
  now: number;
  onPress: () => void;
}

export function AlarmCard({ alarm, isNew, now, onPress }: AlarmCardProps): ReactNode {
  const { t } = useTranslation('alarms');
  const tone = alarmStateTones[alarm.state];
  const title = t(`types.${alarm.type}`);
  const time = formatTime(alarm.startedAt);
  const summary = joinDetails(alarm.plate, summarizeAlarm(alarm, now));
  const location = alarm.road ?? alarm.address;
  const state = t(`states.${alarm.state}`);

  return (
    <Card
      aria-label={joinDetails(title, summary, location, time, state, isNew && t('unread'))}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={alarmTypeIcons[alarm.type]} tone={tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {isNew && <Dot color="primary" />}
          <Text variant="caption" color="textSecondary" isTabular>
            {time}
          </Text>
        </View>
        <Text variant="label">{summary}</Text>
        <View style={[styles.line, styles.wrappingLine]}>
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.location}>
            {location}
          </Text>
          <Badge label={state} tone={tone} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14, paddingBottom: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
  wrappingLine: { flexWrap: 'wrap', marginTop: spacing.xxs },
  title: { flex: 1 },
  location: { flexGrow: 1, maxWidth: '100%' },
});
