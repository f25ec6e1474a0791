import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, List, SearchField } from '../../components/ui';
import { spacing } from '../../theme';
import { AssignVehicleSheet } from './AssignVehicleSheet';
import { DriverCard } from './DriverCard';
import { DriverMenu } from './DriverMenu';
import { filterDrivers, MIN_SEARCHABLE_DRIVER_COUNT } from './filterDrivers';
import type { Driver } from './queries';
import { RemoveDriverSheet } from './RemoveDriverSheet';

interface DriverListProps {
  drivers: Driver[];
  onRefresh: () => Promise<unknown>;
}

export function DriverList({ drivers, onRefresh }: DriverListProps): ReactNode {
  const { t } = useTranslation('drivers');
  const [query, setQuery] = useState('');
  const [menuDriver, setMenuDriver] = useState<Driver | null>(null);
  const [driverToAssign, setDriverToAssign] = useState<Driver | null>(null);
  const [driverToRemove, setDriverToRemove] = useState<Driver | null>(null);
  const isSearchVisible = drivers.length >= MIN_SEARCHABLE_DRIVER_COUNT || query !== '';

  return (
    <>
      {isSearchVisible && (
        <SearchField
          placeholder={t('search')}
          value={query}
          onChangeText={setQuery}
          boxStyle={styles.search}
        />
      )}
      <List
        data={filterDrivers(drivers, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DriverCard driver={item} onPress={() => setMenuDriver(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('noMatch')}
            message={t('noMatchMessage')}
          />
        }
        onRefresh={onRefresh}
      />
      {menuDriver && (
        <DriverMenu
          driver={menuDriver}
          onAssign={() => setDriverToAssign(menuDriver)}
          onRemove={() => setDriverToRemove(menuDriver)}
          onClose={() => setMenuDriver(null)}
        />
      )}
      {driverToAssign && (
        <AssignVehicleSheet driver={driverToAssign} onClose={() => setDriverToAssign(null)} />
      )}
      {driverToRemove && (
        <RemoveDriverSheet driver={driverToRemove} onClose={() => setDriverToRemove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
