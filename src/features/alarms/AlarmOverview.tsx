import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ButtonRow, DetailRow, IconTile, RowGroup, Text } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDayAndTime } from '../../lib/formatTime';
import { spacing } from '../../theme';
import { alarmStateTones, alarmTypeIcons } from './alarmAppearance';
import { buildPlaybackParams } from './buildPlaybackParams';
import { listAlarmFacts } from './describeAlarm';
import type { PartialAlarm } from './types';

export function AlarmOverview({ alarm, now }: { alarm: PartialAlarm; now: number }): ReactNode {
  const { t } = useTranslation('alarms');
  const navigation = useNavigation();
  const tone = alarmStateTones[alarm.state];

  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={alarmTypeIcons[alarm.type]} tone={tone} size={52} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {t(`types.${alarm.type}`)}
          </Text>
          <View style={styles.subtitle}>
            <Badge label={t(`states.${alarm.state}`)} tone={tone} />
            <Text variant="label" color="textSecondary">
              {capitalizeText(formatDayAndTime(alarm.startedAt, now))}
            </Text>
          </View>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="locate"
          label={t('detail.track')}
          onPress={() => navigation.navigate('Tracking', { vehicleId: alarm.vehicleId })}
        />
        <Button
          variant="tonal"
          icon="play-circle-outline"
          label={t('detail.playback')}
          onPress={() => navigation.navigate('Playback', buildPlaybackParams(alarm))}
        />
      </ButtonRow>
      <RowGroup>
        {listAlarmFacts(alarm, now).map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
