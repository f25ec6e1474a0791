import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatisticsRow } from '../../components/ui';
import { formatDistance } from '../../lib/formatMeasurement';
import { formatDuration } from '../../lib/formatTime';
import type { Playback } from './types';

export function RouteTotals({
  playback,
  onOpenStops,
}: {
  playback: Playback;
  onOpenStops: () => void;
}): ReactNode {
  const { t } = useTranslation('playback');
  return (
    <StatisticsRow
      statistics={[
        { label: t('totals.distance'), value: formatDistance(playback.distanceKm) },
        { label: t('totals.driving'), value: formatDuration(playback.drivingSeconds), flex: 1.3 },
        {
          label: t('totals.stops'),
          value: String(playback.stops.length),
          flex: 0.65,
          onPress: onOpenStops,
        },
      ]}
    />
  );
}
