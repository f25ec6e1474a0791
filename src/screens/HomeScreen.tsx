import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { floatingBannerStyle } from '../components/map/floatingStyles';
import { useMeasuredHeight } from '../components/map/useMeasuredHeight';
import { Banner, LoadError, Screen, Skeleton, SkeletonGroup } from '../components/ui';
import { CenteredCard } from '../features/home/CenteredCard';
import { FleetMap } from '../features/home/FleetMap';
import { FleetStatistics } from '../features/home/FleetStatistics';
import { HomePanel } from '../features/home/HomePanel';
import { useFleetSelection } from '../features/home/useFleetSelection';
import { useFocusedValue } from '../features/home/useFocusedValue';
import { VehicleSheet } from '../features/home/VehicleSheet';
import { NoVehicles } from '../features/vehicles/NoVehicles';
import { useFleet } from '../features/vehicles/queries';
import { radii } from '../theme';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'navigation']);
  const fleet = useFleet();
  // The map stays mounted behind other screens, where redrawing it each second would waste battery.
  const vehicles = useFocusedValue(fleet.data) ?? [];
  const selection = useFleetSelection(vehicles);
  const { selectedVehicle, stateFilter, shownVehicles } = selection;
  const [panelHeight, handlePanelLayout] = useMeasuredHeight();
  const [sheetHeight, handleSheetLayout] = useMeasuredHeight();

  return (
    <Screen statusBarStyle="light">
      <FleetMap
        selection={selection}
        insets={{ top: panelHeight, bottom: selectedVehicle ? sheetHeight : 0 }}
      />

      <View style={styles.header} onLayout={handlePanelLayout}>
        <HomePanel vehicleCount={vehicles.length}>
          {fleet.isPending && (
            <SkeletonGroup>
              <Skeleton isInverse height={64} radius={radii.card} />
            </SkeletonGroup>
          )}
          {vehicles.length > 1 && (
            <FleetStatistics
              vehicles={vehicles}
              selectedState={stateFilter}
              onToggle={selection.toggleStateFilter}
            />
          )}
        </HomePanel>
        {fleet.data && (
          <ConnectivityBanner
            message={t('navigation:connectivity.savedPositions')}
            style={floatingBannerStyle}
          />
        )}
        {vehicles.length > 0 && shownVehicles.length === 0 && !selectedVehicle && (
          <Banner
            tone="primary"
            icon="information-circle-outline"
            title={t(stateFilter ? 'noneInState' : 'noPositions')}
            action={
              stateFilter && {
                label: t('clearFilter'),
                onPress: () => selection.toggleStateFilter(stateFilter),
              }
            }
            style={floatingBannerStyle}
          />
        )}
      </View>

      {fleet.data?.length === 0 && (
        <CenteredCard>
          <NoVehicles />
        </CenteredCard>
      )}
      {fleet.isLoadingError && (
        <CenteredCard>
          <LoadError error={fleet.error} onRetry={() => void fleet.refetch()} />
        </CenteredCard>
      )}
      {selectedVehicle && (
        <VehicleSheet
          vehicle={selectedVehicle}
          onClose={selection.clearSelection}
          onLayout={handleSheetLayout}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
});
