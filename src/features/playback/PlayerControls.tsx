import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, IconButton, SegmentedControl, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { formatRouteTime, isSingleDayRoute } from './format';
import { PlayheadSummary } from './PlayheadSummary';
import { Scrubber, type ScrubberMarks } from './Scrubber';
import { findPlayhead, getTotalOffsetMs, type Timeline } from './timeline';
import type { Playback } from './types';
import { PLAYBACK_RATES, type Player, type PlayheadMove } from './usePlayer';

export const PLAY_BUTTON_SIZE = 56;

const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));

interface PlayerControlsProps {
  playback: Playback;
  timeline: Timeline;
  move: PlayheadMove;
  player: Player;
  onOpenStops: () => void;
}

export function PlayerControls({
  playback,
  timeline,
  move,
  player,
  onOpenStops,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation('playback');
  const marks = useMemo(() => buildMarks(playback, timeline), [playback, timeline]);
  const totalOffsetMs = getTotalOffsetMs(timeline);

  return (
    <View>
      <PlayheadSummary playhead={move.to} isDayShown={!isSingleDayRoute(playback)} />
      <Scrubber
        progress={move.to.offsetMs / totalOffsetMs}
        durationMs={move.durationMs}
        valueText={formatRouteTime(playback, move.to.timeMs)}
        marks={marks}
        onSeek={(progress) => {
          player.pause();
          player.seekTo(findPlayhead(timeline, 'offsetMs', progress * totalOffsetMs).timeMs);
        }}
      />
      <View style={styles.endTimes}>
        {[timeline[0]!, timeline.at(-1)!].map(({ timeMs }) => (
          <Text
            key={timeMs}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.endTime}
          >
            {formatRouteTime(playback, timeMs)}
          </Text>
        ))}
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="primary"
          icon={player.isPlaying ? 'pause' : 'play'}
          accessibilityLabel={t(player.isPlaying ? 'pause' : 'play')}
          onPress={player.isPlaying ? player.pause : player.play}
          style={styles.playButton}
        />
        <SegmentedControl
          accessibilityLabel={t('rateLabel')}
          options={RATE_OPTIONS}
          value={player.rate}
          onChange={player.setRate}
          style={styles.rates}
        />
        <IconButton
          variant="secondary"
          icon="list"
          accessibilityLabel={t('stopList.open')}
          onPress={onOpenStops}
        />
      </View>
    </View>
  );
}

function buildMarks({ stops, alarms }: Playback, timeline: Timeline): ScrubberMarks {
  const getProgress = (ts: string) =>
    findPlayhead(timeline, 'timeMs', Date.parse(ts)).offsetMs / getTotalOffsetMs(timeline);
  return {
    stops: stops.map((stop) => getProgress(stop.arrivedAt)),
    alarms: alarms.map((alarm) => getProgress(alarm.startedAt)),
  };
}

const styles = StyleSheet.create({
  // The labels sit in the lower part of the scrubber's touch target.
  endTimes: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
  endTime: { flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  playButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
  rates: { flex: 1 },
});
