import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Depot } from '../../lib/routes';
import { useFleet, useVehicle } from '../vehicles/queries';
import type { VehicleFieldProps } from './formValues';
import { PickerRow } from './PickerRow';
import { useDepotAddress } from './useDepotAddress';
import { useDepotValue } from './useDepotValue';

/** The depot of another vehicle in the company, since vehicles usually share one. */
function useSuggestedDepot(): Depot | undefined {
  const { data: vehicle } = useVehicle(useFleet().data?.[0]?.id);
  return vehicle?.canEdit ? { lat: vehicle.depotLat, lng: vehicle.depotLng } : undefined;
}

export function DepotField({ control }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation('vehicleForm');
  const navigation = useNavigation();
  const depot = useDepotValue(control);
  const suggestedDepot = useSuggestedDepot();
  const location = useDepotAddress(depot);
  const error = useFormState({ control }).errors.depotLat?.message;

  return (
    <PickerRow
      icon="home-outline"
      title={t('depot.label')}
      value={error ? undefined : (location?.road ?? location?.address ?? t('depot.choose'))}
      error={error}
      onPress={() => navigation.navigate('DepotPicker', { depot: depot ?? suggestedDepot })}
    />
  );
}
