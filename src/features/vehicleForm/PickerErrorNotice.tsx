import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import type { VehicleFieldProps } from './formValues';

const PICKER_FIELDS = [
  { name: 'driverId', labelKey: 'driver.label' },
  { name: 'depotLat', labelKey: 'depot.label' },
  { name: 'geofenceId', labelKey: 'geofence.label' },
  { name: 'speedLimitKmh', labelKey: 'speedLimit.label' },
] as const;

/** Names an invalid picker field. Unlike a text field, it takes no focus and may be off screen. */
export function PickerErrorNotice({ control }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation('vehicleForm');
  const { errors } = useFormState({ control });
  const invalidField = PICKER_FIELDS.find(({ name }) => errors[name]);
  if (!invalidField) return null;

  return (
    <Text variant="label" color="onErrorContainer" align="center">
      {t('checkField', { field: t(invalidField.labelKey) })}
    </Text>
  );
}
