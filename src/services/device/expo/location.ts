import * as Location from 'expo-location';

import type { Coordinates, LocationProvider } from '../types';
import { convertPermission } from './convertPermission';

const MAX_CACHED_LOCATION_AGE_MS = 60_000;
const WATCH_DISTANCE_METERS = 10;

// On Android, the default shows a dialog that asks for better accuracy and blocks the request.
const locationOptions = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function convertLocation({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const expoLocation: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),

  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),

  // Both requests reject without permission, and `getCurrentPositionAsync` has no timeout.
  getCurrentCoordinates: (timeoutMs) =>
    new Promise((resolve) => {
      let cachedCoordinates: Coordinates | null = null;
      const timer = setTimeout(() => resolve(cachedCoordinates), timeoutMs);
      const cacheLookup = Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_LOCATION_AGE_MS })
        .then((location) => (cachedCoordinates = location && convertLocation(location)))
        .catch(() => null);
      void Location.getCurrentPositionAsync(locationOptions)
        .then(convertLocation, () => cacheLookup)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    }),

  watchCoordinates(listener) {
    const subscription = Location.watchPositionAsync(
      { ...locationOptions, distanceInterval: WATCH_DISTANCE_METERS },
      (location) => listener(convertLocation(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
