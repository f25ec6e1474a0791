import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, OptionSheet, showToast, Text } from '../../components/ui';
import { useGeofenceRequests, type Geofence } from './queries';

interface DeleteGeofenceSheetProps {
  geofence: Geofence;
  onClose: () => void;
}

/** Confirms the deletion, or lists the vehicles that prevent it. */
export function DeleteGeofenceSheet({ geofence, onClose }: DeleteGeofenceSheetProps): ReactNode {
  const { id, name, vehicles } = geofence;
  const { t } = useTranslation('geofences');
  const navigation = useNavigation();
  const { deleteGeofence } = useGeofenceRequests();
  const deletion = useMutation({
    mutationFn: () => deleteGeofence(id),
    onSuccess() {
      onClose();
      showToast(t('deletion.done'));
    },
  });

  if (vehicles.length > 0) {
    return (
      <OptionSheet
        isVisible
        title={t('deletion.inUseTitle', { name })}
        header={
          <Text color="textSecondary">
            {t('deletion.inUseMessage', { count: vehicles.length })}
          </Text>
        }
        options={vehicles.map((vehicle) => ({
          value: vehicle.id,
          title: t('deletion.editVehicle', { plate: vehicle.plate }),
          icon: 'create-outline',
        }))}
        onSelect={(vehicleId) => navigation.navigate('VehicleForm', { vehicleId })}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t('deletion.title', { name })}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
