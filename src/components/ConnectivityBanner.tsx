import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useConnectivity } from '../context/connectivity';
import { formatTimestamp } from '../lib/formatTime';
import { getServerTime } from '../lib/serverClock';
import { Banner } from './ui';

interface ConnectivityBannerProps {
  /** Replaces the default, which says that the screen shows cached data. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** States since when the phone is offline or the server is unreachable. Renders nothing online. */
export function ConnectivityBanner({ message, style }: ConnectivityBannerProps): ReactNode {
  const { t } = useTranslation('navigation');
  const { status, offlineSince } = useConnectivity();
  if (status === 'online') return null;

  return (
    <Banner
      icon={status === 'phoneOffline' ? 'cloud-offline-outline' : 'server-outline'}
      title={t(`connectivity.${status}`, { time: formatTimestamp(offlineSince, getServerTime()) })}
      message={message ?? t('connectivity.savedData')}
      style={style}
    />
  );
}
