import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '../../components/ui';
import { describeUsage } from '../geofences/describeGeofence';
import { GeofenceThumbnail } from '../geofences/GeofenceThumbnail';
import { useGeofences, type Geofence } from '../geofences/queries';
import type { VehicleFieldProps } from './formValues';
import { PickerFooter } from '../../components/PickerFooter';
import { PickerRow } from './PickerRow';
import { useDepotValue } from './useDepotValue';

function buildOption(geofence: Geofence): SheetOption<string | null> {
  return {
    value: geofence.id,
    title: geofence.name,
    subtitle: describeUsage(geofence),
    leading: <GeofenceThumbnail polygon={geofence.polygon} size={36} />,
  };
}

export function GeofenceField({ control, vehicle }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'geofences', 'common']);
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'geofenceId' });
  const depot = useDepotValue(control);
  const query = useGeofences();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const geofences = query.data ?? [];
  const name =
    field.value === vehicle?.geofenceId
      ? vehicle.geofenceName
      : geofences.find(({ id }) => id === field.value)?.name;

  return (
    <>
      <PickerRow
        icon="scan-outline"
        title={t('geofence.label')}
        value={name ?? t('common:none')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionSheet
        isVisible={isPickerVisible}
        title={t('geofence.label')}
        options={[
          {
            value: null,
            title: t('geofence.none'),
            subtitle: t('geofence.noneHint'),
            icon: 'remove',
            tone: 'neutral',
          },
          ...geofences.map(buildOption),
        ]}
        footer={
          <PickerFooter
            query={query}
            addLabel={t('geofences:draw')}
            onAdd={() => {
              setIsPickerVisible(false);
              navigation.navigate('GeofenceEditor', { depot, isForVehicleForm: true });
            }}
          />
        }
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
