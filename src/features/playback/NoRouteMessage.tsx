import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState } from '../../components/ui';
import { formatDayAndTime } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import { formatTimeRange } from './format';
import type { Playback } from './types';

interface NoRouteMessageProps {
  playback: Playback;
  onChoosePeriod: () => void;
}

/** For a period that has no positions, or in which the vehicle stayed parked. */
export function NoRouteMessage({ playback, onChoosePeriod }: NoRouteMessageProps): ReactNode {
  const { t } = useTranslation('playback');
  const { positions, stops, visibleSince } = playback;
  const [stop] = stops;

  function describePeriod(): string {
    if (stop) return `${stop.address}\n${formatTimeRange(stop.arrivedAt, stop.departedAt)}`;
    if (positions.length > 0) return t('empty.noMovement');
    if (visibleSince)
      return t('empty.beforeJoining', { time: formatDayAndTime(visibleSince, getServerTime()) });
    return t('empty.noPositions');
  }

  return (
    <EmptyState
      icon={stop ? 'pause' : 'map-marker-path'}
      title={t(stop ? 'empty.parkedTitle' : 'empty.title')}
      message={describePeriod()}
      style={styles.message}
    >
      <Button label={t('empty.action')} onPress={onChoosePeriod} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
