import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, List, ListSkeleton, SearchField, Skeleton } from '../../components/ui';
import { radii, sizes, spacing } from '../../theme';
import { filterByPlate, filterByState } from './filterVehicles';
import { StateFilter } from './StateFilter';
import type { VehicleState, VehicleSummary } from './types';
import { VehicleRow } from './VehicleRow';

const renderRow: ListRenderItem<VehicleSummary> = ({ item }) => <VehicleRow vehicle={item} />;

interface VehicleListProps {
  vehicles: VehicleSummary[];
  onRefresh: () => Promise<unknown>;
}

/** Searches and filters on the phone, so that both also work offline. */
export function VehicleList({ vehicles, onRefresh }: VehicleListProps): ReactNode {
  const { t } = useTranslation('vehicles');
  const [searchText, setSearchText] = useState('');
  const [selectedState, setSelectedState] = useState<VehicleState | null>(null);
  const plateMatches = filterByPlate(vehicles, searchText);

  function clearFilters(): void {
    setSearchText('');
    setSelectedState(null);
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          placeholder={t('list.search')}
          autoCapitalize="characters"
          value={searchText}
          onChangeText={setSearchText}
          boxStyle={styles.inset}
        />
        <StateFilter
          vehicles={plateMatches}
          selectedState={selectedState}
          onSelect={setSelectedState}
        />
      </View>
      <List
        // A new filter starts at the top of its results.
        key={`${selectedState}:${searchText}`}
        data={filterByState(plateMatches, selectedState)}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onRefresh={onRefresh}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('list.noMatch')}
            message={t('list.noMatchMessage')}
          >
            <Button variant="tonal" label={t('list.showAll')} onPress={clearFilters} />
          </EmptyState>
        }
      />
    </>
  );
}

export function VehicleListSkeleton(): ReactNode {
  return (
    <>
      <View style={[styles.filters, styles.inset]}>
        <Skeleton height={sizes.control} radius={radii.control} />
        <View style={styles.chipSkeletons}>
          {[64, 96, 96].map((width, index) => (
            <Skeleton key={index} width={width} height={36} radius={radii.full} />
          ))}
        </View>
      </View>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingBottom: 6 },
  inset: { marginHorizontal: spacing.screen },
  chipSkeletons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
  },
});
