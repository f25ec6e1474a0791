import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionSheet, SearchField, type SheetOption } from '../../components/ui';
import { filterDrivers, MIN_SEARCHABLE_DRIVER_COUNT } from '../drivers/filterDrivers';
import { formatContact } from '../drivers/formatContact';
import { useDrivers, type Driver } from '../drivers/queries';
import { PickerFooter } from '../../components/PickerFooter';

interface DriverPickerSheetProps {
  /** Undefined for a new vehicle. */
  vehicleId: string | undefined;
  selectedId: string | null;
  onSelect: (driverId: string | null) => void;
  onClose: () => void;
}

function buildOption(driver: Driver): SheetOption<string | null> {
  return {
    value: driver.id,
    title: driver.name,
    subtitle: formatContact(driver),
    leading: <Avatar name={driver.name} size={36} />,
  };
}

/** Lists the drivers who have no other vehicle. */
export function DriverPickerSheet(props: DriverPickerSheetProps): ReactNode {
  const { vehicleId, selectedId, onSelect, onClose } = props;
  const { t } = useTranslation(['vehicleForm', 'drivers']);
  const navigation = useNavigation();
  const query = useDrivers();
  const [searchText, setSearchText] = useState('');

  const drivers = query.data ?? [];
  const availableDrivers = drivers.filter(
    (driver) => driver.vehicleId === null || driver.vehicleId === vehicleId,
  );
  const assignedCount = drivers.length - availableDrivers.length;
  const searchField = (
    <SearchField
      placeholder={t('drivers:search')}
      value={searchText}
      onChangeText={setSearchText}
    />
  );

  return (
    <OptionSheet
      isVisible
      title={t('driver.label')}
      header={availableDrivers.length >= MIN_SEARCHABLE_DRIVER_COUNT ? searchField : undefined}
      options={[
        { value: null, title: t('driver.none'), icon: 'remove', tone: 'neutral' },
        ...filterDrivers(availableDrivers, searchText).map(buildOption),
      ]}
      footer={
        <PickerFooter
          query={query}
          note={assignedCount > 0 ? t('driver.assigned', { count: assignedCount }) : undefined}
          addLabel={t('drivers:invite')}
          onAdd={() => {
            onClose();
            navigation.navigate('DriverInvitation');
          }}
        />
      }
      selectedValue={selectedId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
