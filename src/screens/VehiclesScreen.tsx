import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { IconButton, QueryView, Screen, ScrollContent } from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { useConnectivity } from '../context/connectivity';
import { NoVehicles } from '../features/vehicles/NoVehicles';
import { useFleet } from '../features/vehicles/queries';
import { VehicleList, VehicleListSkeleton } from '../features/vehicles/VehicleList';
import type { TabScreenProps } from '../lib/routes';
import { spacing } from '../theme';

export function VehiclesScreen({ navigation }: TabScreenProps<'Vehicles'>): ReactNode {
  const { t } = useTranslation(['vehicles', 'navigation']);
  const { role, companyName } = useCurrentUser();
  const { isOnline } = useConnectivity();
  const fleet = useFleet();
  const isAdmin = role === 'admin';
  const count = fleet.data?.length ?? 0;
  const subtitle =
    isAdmin && companyName
      ? t('list.companyCount', { count, company: companyName })
      : t('list.count', { count });

  const addButton = (
    <IconButton
      variant="primary"
      icon="add"
      accessibilityLabel={t('addVehicle')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('VehicleForm')}
    />
  );

  return (
    <Screen
      title={t('list.title')}
      subtitle={count > 0 ? subtitle : undefined}
      action={isAdmin && count > 0 && addButton}
    >
      {count > 0 && (
        <ConnectivityBanner
          message={t(
            isAdmin ? 'list.savedPositionsReadOnly' : 'navigation:connectivity.savedPositions',
          )}
          style={styles.banner}
        />
      )}
      <QueryView query={fleet} skeleton={<VehicleListSkeleton />}>
        {(vehicles) =>
          vehicles.length > 0 ? (
            <VehicleList vehicles={vehicles} onRefresh={fleet.refetch} />
          ) : (
            <ScrollContent onRefresh={fleet.refetch}>
              <NoVehicles />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
