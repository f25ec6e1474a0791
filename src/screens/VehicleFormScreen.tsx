import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError, Screen } from '../components/ui';
import { VehicleForm } from '../features/vehicleForm/VehicleForm';
import { VehicleFormSkeleton } from '../features/vehicleForm/VehicleFormSkeleton';
import { useVehicle } from '../features/vehicles/queries';
import { VehicleUnavailable } from '../features/vehicles/VehicleUnavailable';
import type { StackScreenProps } from '../lib/routes';
import { isNotFoundError } from '../services/api/errors';

export function VehicleFormScreen({ route }: StackScreenProps<'VehicleForm'>): ReactNode {
  const vehicleId = route.params?.vehicleId;
  const { t } = useTranslation('vehicleForm');
  const { data: vehicle, error, refetch } = useVehicle(vehicleId);

  function renderContent(): ReactNode {
    if (vehicle || !vehicleId) return <VehicleForm vehicle={vehicle} />;
    if (isNotFoundError(error)) return <VehicleUnavailable />;
    if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
    return <VehicleFormSkeleton />;
  }

  return <Screen title={t(vehicleId ? 'editTitle' : 'addTitle')}>{renderContent()}</Screen>;
}
