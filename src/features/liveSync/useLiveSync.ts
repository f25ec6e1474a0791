import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '../../context/appState';
import { useConnectivity } from '../../context/connectivity';
import { useIsSocketConnected, useServerMessage } from '../../context/socket';
import { getServerTime } from '../../lib/serverClock';
import { expireMovingStates } from '../vehicles/vehicleCache';
import { CacheUpdater, type Topic } from './CacheUpdater';

export const SYNC_INTERVAL_MS = 15_000;

const ALL_TOPICS: Topic[] = [
  'account',
  'vehicles',
  'geofences',
  'drivers',
  'alarms',
  'sosCalls',
  'sharing',
  'notices',
];

/** Keeps the query cache current: from socket messages, or by polling while the socket is down. */
export function useLiveSync(): void {
  const queryClient = useQueryClient();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  const isSocketConnected = useIsSocketConnected();
  const [updater] = useState(() => new CacheUpdater(queryClient));

  useServerMessage('ready', () => updater.queueRefetch(ALL_TOPICS));
  useServerMessage('changed', ({ topic }) => updater.queueRefetch([topic]));
  useServerMessage('accessChanged', () => updater.queueRefetch(['account', 'vehicles', 'alarms']));
  useServerMessage('vehicleUpdates', ({ updates }) => updater.queueStatusUpdates(updates));

  useEffect(() => {
    if (!isOnline || !isAppActive) return;
    const timer = setInterval(() => {
      if (isSocketConnected) expireMovingStates(queryClient, getServerTime());
      else updater.queueRefetch(ALL_TOPICS);
    }, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive, isOnline, isSocketConnected, queryClient, updater]);
}
