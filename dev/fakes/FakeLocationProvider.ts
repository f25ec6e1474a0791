import type { Coordinates, LocationProvider, Unsubscribe } from '../../src/services/device/types';
import { FakePermissionGate } from './FakePermissionGate';

export class FakeLocationProvider extends FakePermissionGate implements LocationProvider {
  /** Downtown Chicago by default. Null simulates a phone that has no GPS signal. */
  coordinates: Coordinates | null = { lat: 41.8837, lng: -87.6324 };

  async getCurrentCoordinates(_timeoutMs: number): Promise<Coordinates | null> {
    return this.permission === 'granted' ? this.coordinates : null;
  }

  watchCoordinates(listener: (coordinates: Coordinates) => void): Unsubscribe {
    if (this.permission === 'granted' && this.coordinates) listener(this.coordinates);
    return () => undefined;
  }
}
