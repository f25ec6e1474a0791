import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../context/api';
import { useIsAppActive } from '../../context/appState';
import { useConnectivity } from '../../context/connectivity';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { queryKeys } from '../../lib/queryKeys';
import type { DeviceToken } from '../../services/device/pushGateway';

/** Keeps a device token on the server for exactly as long as pushes can be shown. */
export function usePushRegistration(): void {
  const { t } = useTranslation('notifications');
  const api = useApi();
  const { pushGateway } = useServices();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  const { permission } = usePermission(pushGateway);

  const { mutate: saveToken } = useMutation({
    // Mutations with one scope run in order, so the last token wins.
    scope: { id: 'pushToken' },
    mutationFn: (body: DeviceToken | null) =>
      body ? api.PUT('/me/push-token', { body }) : api.DELETE('/me/push-token'),
    // The SOS desk warns an administrator who has no token.
    onSuccess: (_response, _body, _result, { client }) =>
      client.invalidateQueries({ queryKey: queryKeys.sos.reachability }),
  });

  useEffect(() => {
    pushGateway.configureChannels(t('channels', { returnObjects: true })).catch(console.warn);
  }, [pushGateway, t]);

  // Runs again after each reconnection and return to the foreground, which retries a failure.
  useEffect(() => {
    if (!isOnline || !isAppActive || !permission) return;
    if (permission === 'granted') return pushGateway.register(saveToken);
    saveToken(null);
  }, [isAppActive, isOnline, permission, pushGateway, saveToken]);
}
