import type { IconName } from '../../components/ui';
import { i18n } from '../../i18n';
import type { ColorName, Tone } from '../../theme';
import type { VehicleState, VehicleSummary, VehicleType } from './types';

export const vehicleTypeIcons: Record<VehicleType, IconName> = {
  sweeper: 'broom',
  compactor: 'dump-truck',
  tanker: 'tanker-truck',
  other: 'truck',
};

interface StateAppearance {
  icon: IconName;
  tone: Tone;
  dotColor: ColorName;
}

export const stateAppearances: Record<VehicleState, StateAppearance> = {
  moving: { icon: 'navigate', tone: 'success', dotColor: 'success' },
  parked: { icon: 'pause', tone: 'primary', dotColor: 'primary' },
  offline: { icon: 'cloud-offline', tone: 'neutral', dotColor: 'offline' },
  alarm: { icon: 'warning', tone: 'error', dotColor: 'error' },
};

/** Returns the vehicle's address, or the reason that it has none. */
export function describeLocation(vehicle: Pick<VehicleSummary, 'address' | 'hasTerminal'>): string {
  const { address, hasTerminal } = vehicle;
  return address ?? i18n.t(hasTerminal ? 'vehicles:waitingForSignal' : 'vehicles:noTerminal');
}
