import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/ui';
import type { VehicleState, VehicleSummary } from './types';
import { stateAppearances } from './vehicleAppearance';
import { countVehiclesByState } from './vehicleStates';

const STATES: VehicleState[] = ['moving', 'parked', 'alarm', 'offline'];

interface StateFilterProps {
  /** The vehicles that the chips count. */
  vehicles: VehicleSummary[];
  selectedState: VehicleState | null;
  onSelect: (state: VehicleState | null) => void;
}

export function StateFilter({ vehicles, selectedState, onSelect }: StateFilterProps): ReactNode {
  const { t } = useTranslation(['vehicles', 'common']);
  const counts = countVehiclesByState(vehicles);

  return (
    <ChipRow>
      <Chip
        label={`${t('common:all')} ${vehicles.length}`}
        isSelected={selectedState === null}
        onPress={() => onSelect(null)}
      />
      {STATES.map((state) => (
        <Chip
          key={state}
          label={`${t(`states.${state}`)} ${counts[state]}`}
          dotColor={stateAppearances[state].dotColor}
          isSelected={selectedState === state}
          onPress={() => onSelect(state)}
        />
      ))}
    </ChipRow>
  );
}
