import { useEffect, type ReactNode } from 'react';

import type { MapProps } from './map';

/** Replaces the Mapbox map, which crashes on Android when it mounts without an access token. */
export function MapWithoutToken({ onStatusChange }: MapProps): ReactNode {
  useEffect(() => onStatusChange('tokenMissing'), [onStatusChange]);
  return null;
}
