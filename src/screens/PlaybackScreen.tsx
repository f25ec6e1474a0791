import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import { buildDayPeriod, type Period } from '../features/playback/period';
import { PlaybackView } from '../features/playback/PlaybackView';
import { usePlayback } from '../features/playback/usePlayback';
import { useVehicle } from '../features/vehicles/queries';
import { VehicleUnavailable } from '../features/vehicles/VehicleUnavailable';
import type { StackScreenProps } from '../lib/routes';
import { getServerTime } from '../lib/serverClock';
import { isNotFoundError } from '../services/api/errors';

export function PlaybackScreen({ route }: StackScreenProps<'Playback'>): ReactNode {
  const { vehicleId, start, end, focusTs } = route.params;
  const { t } = useTranslation('playback');
  const [period, setPeriod] = useState<Period>(() =>
    start && end
      ? { kind: 'range', start: new Date(start), end: new Date(end) }
      : buildDayPeriod(getServerTime()),
  );
  const vehicleQuery = useVehicle(vehicleId);
  const playbackQuery = usePlayback(vehicleId, period);

  if (isNotFoundError(vehicleQuery.error) || isNotFoundError(playbackQuery.error)) {
    return (
      <Screen title={t('title')}>
        <VehicleUnavailable />
      </Screen>
    );
  }
  return (
    <Screen>
      <PlaybackView
        vehicle={vehicleQuery.data}
        query={playbackQuery}
        period={period}
        initialTimeMs={new Date(focusTs ?? period.start).getTime()}
        onPeriodChange={setPeriod}
      />
    </Screen>
  );
}
