import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Row, RowGroup, SectionHeader, Sheet } from '../../components/ui';
import { spacing } from '../../theme';
import { useVehicle } from '../vehicles/queries';
import { alarmTypeIcons } from './alarmAppearance';
import type { AlarmFilters, AlarmType } from './types';
import { VehicleFilterSheet } from './VehicleFilterSheet';

const ALARM_TYPES = Object.keys(alarmTypeIcons) as AlarmType[];

interface AlarmFilterButtonProps {
  filters: AlarmFilters;
  onChange: (filters: AlarmFilters) => void;
}

/** Opens the sheets that filter by type and by vehicle. */
export function AlarmFilterButton({ filters, onChange }: AlarmFilterButtonProps): ReactNode {
  const { t } = useTranslation('alarms');
  const [visibleSheet, setVisibleSheet] = useState<'filters' | 'vehicles' | null>(null);
  const plate = useVehicle(filters.vehicleId).data?.plate;
  const closeSheet = () => setVisibleSheet(null);

  function openVehicleSheet(): void {
    closeSheet();
    // iOS cannot present a modal until the previous one has unmounted.
    requestAnimationFrame(() => setVisibleSheet('vehicles'));
  }

  return (
    <>
      <IconButton
        icon="options-outline"
        accessibilityLabel={t('filters.title')}
        onPress={() => setVisibleSheet('filters')}
        style={styles.button}
      />
      <Sheet isVisible={visibleSheet === 'filters'} title={t('filters.title')} onClose={closeSheet}>
        <View>
          <SectionHeader title={t('filters.type')} />
          <View style={styles.types}>
            {[undefined, ...ALARM_TYPES].map((type) => (
              <Chip
                key={type ?? 'all'}
                icon={type && alarmTypeIcons[type]}
                label={type ? t(`types.${type}`) : t('filters.allTypes')}
                isSelected={type === filters.type}
                onPress={() => {
                  closeSheet();
                  onChange({ ...filters, type });
                }}
              />
            ))}
          </View>
        </View>
        <RowGroup>
          <Row
            icon="truck"
            title={t('filters.vehicle')}
            value={filters.vehicleId ? plate : t('filters.allVehicles')}
            onPress={openVehicleSheet}
          />
        </RowGroup>
      </Sheet>
      {visibleSheet === 'vehicles' && (
        <VehicleFilterSheet
          vehicleId={filters.vehicleId}
          onSelect={(vehicleId) => onChange({ ...filters, vehicleId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the screen padding.
  button: { marginRight: -spacing.md },
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
