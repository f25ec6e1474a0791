import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerFooter } from '../../components/PickerFooter';
import { OptionSheet, showErrorToast, showToast } from '../../components/ui';
import { useFleet } from '../vehicles/queries';
import { vehicleTypeIcons } from '../vehicles/vehicleAppearance';
import { useDriverRequests, type Driver } from './queries';

interface AssignVehicleSheetProps {
  driver: Driver;
  onClose: () => void;
}

export function AssignVehicleSheet({ driver, onClose }: AssignVehicleSheetProps): ReactNode {
  const { t } = useTranslation(['drivers', 'vehicles']);
  const navigation = useNavigation();
  const fleet = useFleet();
  const { assignVehicle } = useDriverRequests();
  const vehicles = fleet.data?.filter(({ driverId }) => driverId === null) ?? [];

  function selectVehicle(vehicleId: string): void {
    assignVehicle(driver.id, vehicleId).then(
      () => showToast(t('assignment.done', { name: driver.name })),
      showErrorToast,
    );
  }

  function addVehicle(): void {
    onClose();
    navigation.navigate('VehicleForm');
  }

  return (
    <OptionSheet
      isVisible
      title={t('assignment.action')}
      options={vehicles.map(({ id, plate, type }) => ({
        value: id,
        title: plate,
        subtitle: t(`vehicles:types.${type}`),
        icon: vehicleTypeIcons[type],
      }))}
      footer={
        <PickerFooter
          query={fleet}
          note={t(vehicles.length > 0 ? 'assignment.sharingNote' : 'assignment.noVehicle')}
          addLabel={t('vehicles:addVehicle')}
          onAdd={addVehicle}
        />
      }
      onSelect={selectVehicle}
      onClose={onClose}
    />
  );
}
