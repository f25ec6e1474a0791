import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ConfirmationSheet,
  OptionSheet,
  SearchField,
  type SheetOption,
} from '../../components/ui';
import { filterDrivers, MIN_SEARCHABLE_DRIVER_COUNT } from '../drivers/filterDrivers';
import { formatContact } from '../drivers/formatContact';
import { useDrivers, type Driver } from '../drivers/queries';
import type { VehicleFieldProps } from './formValues';
import { PickerFooter } from './PickerFooter';
import { PickerRow } from './PickerRow';

export function DriverField({ control, vehicle }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'drivers', 'common']);
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'driverId' });
  const query = useDrivers();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [unconfirmedId, setUnconfirmedId] = useState<string | null>();

  const drivers = query.data ?? [];
  const shareMemberCount = vehicle?.shareMemberCount ?? 0;
  const isSavedDriver = field.value === vehicle?.driverId;
  const name = isSavedDriver
    ? vehicle.driverName
    : drivers.find(({ id }) => id === field.value)?.name;

  function buildOption(driver: Driver): SheetOption<string | null> {
    const otherPlate = driver.vehicleId === vehicle?.id ? null : driver.vehiclePlate;
    return {
      value: driver.id,
      title: driver.name,
      subtitle: otherPlate ? t('driver.assigned', { plate: otherPlate }) : formatContact(driver),
      leading: <Avatar name={driver.name} size={36} />,
      isDisabled: otherPlate !== null,
    };
  }

  function selectDriver(driverId: string | null): void {
    const endsSharing = shareMemberCount > 0 && isSavedDriver && driverId !== field.value;
    if (endsSharing) setUnconfirmedId(driverId);
    else field.onChange(driverId);
  }

  const options = filterDrivers(drivers, searchText)
    .map(buildOption)
    .sort((first, second) => Number(first.isDisabled) - Number(second.isDisabled));

  return (
    <>
      <PickerRow
        icon="person-outline"
        title={t('driver.label')}
        value={name ?? t('common:none')}
        warning={shareMemberCount > 0 && !isSavedDriver ? t('driver.endsSharing') : undefined}
        error={fieldState.error?.message}
        onPress={() => {
          setSearchText('');
          setIsPickerVisible(true);
        }}
      />
      <OptionSheet
        isVisible={isPickerVisible}
        title={t('driver.label')}
        header={
          drivers.length >= MIN_SEARCHABLE_DRIVER_COUNT ? (
            <SearchField
              placeholder={t('drivers:search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : undefined
        }
        options={[
          { value: null, title: t('driver.none'), icon: 'remove', tone: 'neutral' },
          ...options,
        ]}
        footer={
          <PickerFooter
            query={query}
            addLabel={t('drivers:invite')}
            onAdd={() => {
              setIsPickerVisible(false);
              navigation.navigate('DriverInvitation');
            }}
          />
        }
        selectedValue={field.value}
        onSelect={selectDriver}
        onClose={() => setIsPickerVisible(false)}
      />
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
