import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';
import { useDrivers } from '../drivers/queries';
import { DriverPickerSheet } from './DriverPickerSheet';
import type { VehicleFieldProps } from './formValues';
import { PickerRow } from './PickerRow';

export function DriverField({ control, vehicle }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'common']);
  const { field, fieldState } = useController({ control, name: 'driverId' });
  const { data: drivers = [] } = useDrivers();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [unconfirmedId, setUnconfirmedId] = useState<string | null>();

  const shareMemberCount = vehicle?.shareMemberCount ?? 0;
  const isSavedDriver = field.value === vehicle?.driverId;
  const name = isSavedDriver
    ? vehicle.driverName
    : drivers.find(({ id }) => id === field.value)?.name;

  function selectDriver(driverId: string | null): void {
    const endsSharing = shareMemberCount > 0 && isSavedDriver && driverId !== field.value;
    if (endsSharing) setUnconfirmedId(driverId);
    else field.onChange(driverId);
  }

  return (
    <>
      <PickerRow
        icon="person-outline"
        title={t('driver.label')}
        value={name ?? t('common:none')}
        warning={shareMemberCount > 0 && !isSavedDriver ? t('driver.endsSharing') : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <DriverPickerSheet
          vehicleId={vehicle?.id}
          selectedId={field.value}
          onSelect={selectDriver}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
      <ConfirmationSheet
        isVisible={unconfirmedId !== undefined}
        title={t('driver.changeTitle')}
        message={t('driver.changeMessage', { count: shareMemberCount })}
        confirmLabel={t('driver.change')}
        onConfirm={() => {
          field.onChange(unconfirmedId);
          setUnconfirmedId(undefined);
        }}
        onClose={() => setUnconfirmedId(undefined)}
      />
    </>
  );
}
