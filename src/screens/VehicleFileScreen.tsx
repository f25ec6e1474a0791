import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Screen, ScrollContent } from '../components/ui';
import { useConnectivity } from '../context/connectivity';
import { VehicleFile } from '../features/vehicleFile/VehicleFile';
import { useCachedSummary, useVehicle } from '../features/vehicles/queries';
import { VehicleUnavailable } from '../features/vehicles/VehicleUnavailable';
import type { StackScreenProps } from '../lib/routes';
import { isNotFoundError } from '../services/api/errors';

export function VehicleFileScreen(props: StackScreenProps<'VehicleFile'>): ReactNode {
  const { vehicleId } = props.route.params;
  const { t } = useTranslation(['vehicles', 'common']);
  const { isOnline } = useConnectivity();
  const detailQuery = useVehicle(vehicleId);
  const cachedSummary = useCachedSummary(vehicleId);
  const summary = detailQuery.data ?? cachedSummary;

  const editButton = (
    <Button
      variant="text"
      label={t('common:edit')}
      isDisabled={!isOnline}
      onPress={() => props.navigation.navigate('VehicleForm', { vehicleId })}
      style={styles.editButton}
    />
  );

  return (
    <Screen
      title={summary?.plate ?? t('file.title')}
      action={detailQuery.data?.canEdit && editButton}
    >
      {isNotFoundError(detailQuery.error) ? (
        <ScrollContent>
          <VehicleUnavailable />
        </ScrollContent>
      ) : (
        <VehicleFile detailQuery={detailQuery} summary={summary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { justifyContent: 'flex-end' },
});
