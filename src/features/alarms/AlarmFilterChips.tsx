import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/ui';
import { useVehicle } from '../vehicles/queries';
import { useAlarmCounts } from './queries';
import type { AlarmFilters, AlarmState } from './types';

const ALARM_STATES: AlarmState[] = ['open', 'acknowledged', 'closed'];

interface AlarmFilterChipsProps {
  filters: AlarmFilters;
  onChange: (filters: AlarmFilters) => void;
}

/** The state filter, and below it a removable chip for each other filter. */
export function AlarmFilterChips({ filters, onChange }: AlarmFilterChipsProps): ReactNode {
  const { t } = useTranslation(['alarms', 'common']);
  const counts = useAlarmCounts(filters).data;
  const plate = useVehicle(filters.vehicleId).data?.plate;

  function buildStateLabel(state: AlarmState): string {
    const count = state === 'closed' ? undefined : counts?.[state];
    return count ? `${t(`states.${state}`)} ${count}` : t(`states.${state}`);
  }

  function renderRemovableChip(key: keyof AlarmFilters, name: string): ReactNode {
    return (
      <Chip
        isSelected
        icon="close"
        label={name}
        accessibilityLabel={t('filters.remove', { name })}
        onPress={() => onChange({ ...filters, [key]: undefined })}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {[undefined, ...ALARM_STATES].map((state) => (
          <Chip
            key={state ?? 'all'}
            label={state ? buildStateLabel(state) : t('common:all')}
            isSelected={state === filters.state}
            onPress={() => onChange({ ...filters, state })}
          />
        ))}
      </ChipRow>
      {(filters.vehicleId ?? filters.type) && (
        <ChipRow>
          {filters.vehicleId && renderRemovableChip('vehicleId', plate ?? t('filters.vehicle'))}
          {filters.type && renderRemovableChip('type', t(`types.${filters.type}`))}
        </ChipRow>
      )}
    </>
  );
}
