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
  const isStale = position && isPositionStale(position, serverTime);

  return (
    <>
      <ConnectivityBanner
        // The stale banner describes the position, and two full banners would hide the map.
        message={position && !isStale ? t('savedPosition') : ''}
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
      {isStale && (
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
