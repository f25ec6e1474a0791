import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SearchField, type SheetOption, Text } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { filterByPlate } from '../vehicles/filterVehicles';
import { useFleet } from '../vehicles/queries';
import { vehicleTypeIcons } from '../vehicles/vehicleAppearance';

interface VehicleFilterSheetProps {
  vehicleId: string | undefined;
  onSelect: (vehicleId: string | undefined) => void;
  onClose: () => void;
}

export function VehicleFilterSheet(props: VehicleFilterSheetProps): ReactNode {
  const { vehicleId, onSelect, onClose } = props;
  const { t } = useTranslation(['alarms', 'vehicles']);
  const [searchText, setSearchText] = useState('');
  const vehicles = filterByPlate(useFleet().data ?? [], searchText);
  const hasNoMatch = searchText !== '' && vehicles.length === 0;

  const options: SheetOption<string | null>[] = [
    { value: null, icon: 'apps', tone: 'neutral', title: t('filters.allVehicles') },
    ...vehicles.map(({ id, type, plate, driverName }) => ({
      value: id,
      icon: vehicleTypeIcons[type],
      title: plate,
      subtitle: joinDetails(t(`vehicles:types.${type}`), driverName),
    })),
  ];

  return (
    <OptionSheet
      isVisible
      title={t('filters.vehicle')}
      options={options}
      selectedValue={vehicleId ?? null}
      header={
        <SearchField
          placeholder={t('filters.search')}
          autoCapitalize="characters"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={hasNoMatch ? <Text color="textSecondary">{t('filters.noVehicle')}</Text> : undefined}
      onSelect={(value) => onSelect(value ?? undefined)}
      onClose={onClose}
    />
  );
}
