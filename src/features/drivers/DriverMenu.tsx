import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '../../components/ui';
import { useEditRowProps } from '../../components/useEditRowProps';
import { usePhoneCall } from '../../components/usePhoneCall';
import { formatPhone } from '../../lib/formatPhone';
import type { Driver } from './queries';

type DriverAction = 'call' | 'openVehicle' | 'assignVehicle' | 'remove';

interface DriverMenuProps {
  driver: Driver;
  onAssign: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function DriverMenu({ driver, onAssign, onRemove, onClose }: DriverMenuProps): ReactNode {
  const { name, phone, vehicleId, vehiclePlate: plate } = driver;
  const { t } = useTranslation('drivers');
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const editRowProps = useEditRowProps();

  const options: SheetOption<DriverAction>[] = [];
  if (phone) {
    const subtitle = formatPhone(phone);
    options.push({ value: 'call', title: t('call'), subtitle, icon: 'call-outline' });
  }
  if (plate) {
    options.push({
      value: 'openVehicle',
      title: t('openVehicle', { plate }),
      icon: 'truck-outline',
    });
  } else {
    options.push({
      value: 'assignVehicle',
      title: t('assignment.action'),
      icon: 'truck-outline',
      ...editRowProps,
    });
  }
  options.push({
    value: 'remove',
    title: t('removal.action'),
    icon: 'person-remove-outline',
    tone: 'error',
    titleColor: 'onErrorContainer',
    ...editRowProps,
  });

  function selectAction(action: DriverAction): void {
    if (action === 'call' && phone) callPhone(phone);
    if (action === 'openVehicle' && vehicleId) navigation.navigate('VehicleFile', { vehicleId });
    if (action === 'assignVehicle') onAssign();
    if (action === 'remove') onRemove();
  }

  return (
    <OptionSheet
      isVisible
      title={name}
      options={options}
      onSelect={selectAction}
      onClose={onClose}
    />
  );
}
