import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, showToast } from '../../components/ui';
import { useEditRowProps } from '../../components/useEditRowProps';
import { DeleteGeofenceSheet } from './DeleteGeofenceSheet';
import { GeofenceNameSheet } from './GeofenceNameSheet';
import { useGeofenceRequests, type Geofence } from './queries';

export type GeofenceSheetName = 'menu' | 'rename' | 'delete';

interface GeofenceSheetsProps {
  geofence: Geofence;
  visibleSheet: GeofenceSheetName | null;
  onSheetChange: (sheet: GeofenceSheetName | null) => void;
}

/** The action menu of one geofence, and the sheets that it opens. */
export function GeofenceSheets(props: GeofenceSheetsProps): ReactNode {
  const { geofence, visibleSheet, onSheetChange } = props;
  const { t } = useTranslation('geofences');
  const navigation = useNavigation();
  const editRowProps = useEditRowProps();
  const { updateGeofence } = useGeofenceRequests();
  const closeSheet = () => onSheetChange(null);

  function selectAction(action: 'edit' | 'rename' | 'delete'): void {
    if (action === 'edit') navigation.navigate('GeofenceEditor', { geofenceId: geofence.id });
    else onSheetChange(action);
  }

  async function renameGeofence(name: string): Promise<void> {
    await updateGeofence(geofence.id, { name });
    closeSheet();
    showToast(t('saved'));
  }

  return (
    <>
      <OptionSheet
        isVisible={visibleSheet === 'menu'}
        title={geofence.name}
        options={[
          { value: 'edit', title: t('editShape'), icon: 'map-outline' },
          { value: 'rename', title: t('rename'), icon: 'create-outline', ...editRowProps },
          {
            value: 'delete',
            title: t('deletion.action'),
            icon: 'trash-outline',
            tone: 'error',
            titleColor: 'onErrorContainer',
            ...editRowProps,
          },
        ]}
        onSelect={selectAction}
        onClose={closeSheet}
      />
      <GeofenceNameSheet
        isVisible={visibleSheet === 'rename'}
        title={t('name.renameTitle')}
        initialName={geofence.name}
        onSave={renameGeofence}
        onClose={closeSheet}
      />
      {visibleSheet === 'delete' && (
        <DeleteGeofenceSheet geofence={geofence} onClose={closeSheet} />
      )}
    </>
  );
}
