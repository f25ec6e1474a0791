import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '../services/api/client';
import { useAuthentication } from './authentication';
import { useConnectivityControl } from './connectivity';
import { useServices } from './services';

/** Returns a client that sends the current token, and signs out if the server rejects it. */
export function useApi(): ApiClient {
  const { settings } = useServices();
  const { token, handleRejectedToken } = useAuthentication();
  const { monitor } = useConnectivityControl();

  return useMemo(
    () =>
      createApiClient({
        baseUrl: settings.apiUrl,
        token,
        connectivity: monitor,
        onTokenRejected: handleRejectedToken,
      }),
    [handleRejectedToken, monitor, settings.apiUrl, token],
  );
}
