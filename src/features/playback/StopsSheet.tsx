import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, OptionSheet, Text, type SheetOption } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { formatDuration } from '../../lib/formatTime';
import { createStyles, radii } from '../../theme';
import { formatRouteTime } from './format';
import type { Playback } from './types';

const DISC_SIZE = 32;

interface StopsSheetProps {
  playback: Playback;
  onSelectTime: (timeMs: number) => void;
  onClose: () => void;
}

/** Lists the route's stops and alarms in time order. */
export function StopsSheet({ playback, onSelectTime, onClose }: StopsSheetProps): ReactNode {
  const { t } = useTranslation(['playback', 'alarms']);
  const { stops, alarms } = playback;
  const events = [
    ...stops.map((stop, index) => ({
      timeMs: Date.parse(stop.arrivedAt),
      title: stop.address,
      detail: t('stoppedFor', { duration: formatDuration(stop.durationSeconds) }),
      leading: <StopNumber number={index + 1} />,
    })),
    ...alarms.map((alarm) => ({
      timeMs: Date.parse(alarm.startedAt),
      title: t(`alarms:types.${alarm.type}`),
      detail: t('stopList.alarm'),
      leading: <IconTile icon="warning" tone="error" size={DISC_SIZE} isRound />,
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);
  const options = events.map(({ timeMs, title, detail, leading }, index): SheetOption<number> => ({
    value: index,
    title,
    subtitle: joinDetails(formatRouteTime(playback, timeMs), detail),
    leading,
  }));

  return (
    <OptionSheet
      isVisible
      title={t(alarms.length > 0 ? 'stopList.titleWithAlarms' : 'stopList.title')}
      header={
        <Text variant="label" color="textSecondary">
          {t(stops.length > 0 ? 'stopList.hint' : 'stopList.empty')}
        </Text>
      }
      options={options}
      onSelect={(index) => onSelectTime(events[index]!.timeMs)}
      onClose={onClose}
    />
  );
}

function StopNumber({ number }: { number: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Text variant="label" weight="semibold" color="surface" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
