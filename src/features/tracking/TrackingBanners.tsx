import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { floatingBannerStyle } from '../../components/map/floatingStyles';
import { Banner } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { formatTimestamp } from '../../lib/formatTime';
import { formatPositionAge } from '../vehicles/positionTime';
import { isPositionStale } from '../vehicles/vehicleStates';
import type { Track } from './useTrack';

export function TrackingBanners({
  track,
  serverTime,
}: {
  track: Track;
  serverTime: number;
}): ReactNode {
  const { t } = useTranslation(['tracking', 'common']);
  const { isOnline } = useConnectivity();
  const position = track.vehicle?.position;

  return (
    <>
      <ConnectivityBanner
        message={position ? t('savedPosition') : undefined}
        style={floatingBannerStyle}
      />
      {isOnline && track.error && (
        <Banner
          icon="alert-circle-outline"
          title={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: () => void track.refetch() }}
          style={floatingBannerStyle}
        />
      )}
      {position && isPositionStale(position, serverTime) && (
        <Banner
          icon="time-outline"
          title={t('stale.title')}
          message={t('stale.message', {
            time: formatTimestamp(position.ts, serverTime),
            age: formatPositionAge(position, serverTime),
          })}
          style={floatingBannerStyle}
        />
      )}
    </>
  );
}
