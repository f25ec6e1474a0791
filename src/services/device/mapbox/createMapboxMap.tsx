import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import type { MapProps } from '../map';
import { MapWithoutToken } from '../MapWithoutToken';
import { MapboxMap } from './MapboxMap';

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this call creates a MapView of its own, so it needs the token too.
  setTelemetryEnabled(false);
}

export function createMapboxMap(accessToken: string | undefined): ComponentType<MapProps> {
  if (!accessToken) return MapWithoutToken;
  const configuration = configureMapbox(accessToken);

  return function ConfiguredMapboxMap(props: MapProps): ReactNode {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      void configuration.then(() => setIsConfigured(true));
    }, []);
    return isConfigured && <MapboxMap {...props} accessToken={accessToken} />;
  };
}
