import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatisticsRow } from '../../components/ui';
import type { ColorName } from '../../theme';
import type { VehicleState, VehicleSummary } from '../vehicles/types';
import { countVehiclesByState } from '../vehicles/vehicleStates';

const STATE_COLORS: [VehicleState, ColorName][] = [
  ['moving', 'inverseSuccess'],
  ['parked', 'inversePrimary'],
  ['offline', 'inverseNeutral'],
  ['alarm', 'inverseError'],
];

interface FleetStatisticsProps {
  vehicles: VehicleSummary[];
  selectedState: VehicleState | undefined;
  onToggle: (state: VehicleState) => void;
}

/** The number of vehicles in each state. A press on a count toggles the map's filter. */
export function FleetStatistics({
  vehicles,
  selectedState,
  onToggle,
}: FleetStatisticsProps): ReactNode {
  const { t } = useTranslation('vehicles');
  const counts = countVehiclesByState(vehicles);
  const statistics = STATE_COLORS.map(([state, dotColor]) => ({
    label: t(`states.${state}`),
    value: String(counts[state]),
    dotColor,
    isSelected: state === selectedState,
    onPress: () => onToggle(state),
  }));
  return <StatisticsRow statistics={statistics} isInverse />;
}
