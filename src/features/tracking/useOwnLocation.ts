import { useEffect, useState } from 'react';

import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import type { Coordinates } from '../../services/device/types';

export interface OwnLocation extends ReturnType<typeof usePermission> {
  coordinates: Coordinates | undefined;
}

/** Watches the phone's location while `isActive`, if the user has allowed it. Never prompts. */
export function useOwnLocation(isActive: boolean): OwnLocation {
  const { location } = useServices();
  const { permission, requestPermission } = usePermission(location);
  const [coordinates, setCoordinates] = useState<Coordinates>();
  const isGranted = permission === 'granted';

  useEffect(() => {
    if (isActive && isGranted) return location.watchCoordinates(setCoordinates);
  }, [isActive, isGranted, location]);

  return { permission, requestPermission, coordinates: isGranted ? coordinates : undefined };
}
