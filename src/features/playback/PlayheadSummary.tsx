import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, Text } from '../../components/ui';
import { formatSpeed } from '../../lib/formatMeasurement';
import { capitalizeText, joinDetails } from '../../lib/formatText';
import { formatDay, formatDuration, formatTime } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import { useAddress } from '../addresses/useAddress';
import type { Playhead } from './timeline';
import { useThrottledValue } from './useThrottledValue';

const ADDRESS_LOOKUP_INTERVAL_MS = 1000;
const NO_BREAK_SPACE = '\u00a0';

// The text changes on every tick. A wrapped or empty line would resize the panel.
const singleLineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

export function PlayheadSummary({
  playhead,
  isDayShown,
}: {
  playhead: Playhead;
  isDayShown: boolean;
}): ReactNode {
  const { t } = useTranslation('playback');
  const [lng, lat] = useThrottledValue(playhead.coordinate, ADDRESS_LOOKUP_INTERVAL_MS);
  const address = useAddress({ lat, lng }).data?.address;
  const { timeMs, stop, isGap, speedKmh } = playhead;
  const details = joinDetails(
    isDayShown && capitalizeText(formatDay(timeMs, getServerTime())),
    isGap ? t('gap.message') : (stop?.address ?? address),
  );

  function describeMotion(): string {
    if (stop) return t('stoppedFor', { duration: formatDuration(stop.durationSeconds) });
    if (isGap) return t('gap.title');
    return speedKmh === null ? '' : formatSpeed(speedKmh);
  }

  return (
    <View accessible>
      <View style={styles.line}>
        <Text {...singleLineProps} variant="title" isTabular>
          {formatTime(timeMs)}
        </Text>
        <Text
          {...singleLineProps}
          variant="label"
          weight="medium"
          align="right"
          isTabular
          style={styles.motion}
        >
          {describeMotion()}
        </Text>
      </View>
      <Text {...singleLineProps} variant="label" color="textSecondary">
        {details || NO_BREAK_SPACE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  motion: { flex: 1 },
});
