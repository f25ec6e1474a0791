import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionScreen } from '../components/CollectionScreen';
import { GeofenceList } from '../features/geofences/GeofenceList';
import { useGeofences } from '../features/geofences/queries';
import type { StackScreenProps } from '../lib/routes';

export function GeofencesScreen({ navigation }: StackScreenProps<'Geofences'>): ReactNode {
  const { t } = useTranslation('geofences');
  const query = useGeofences();

  return (
    <CollectionScreen
      title={t('title')}
      query={query}
      emptyState={{ icon: 'scan-outline', title: t('empty.title'), message: t('empty.message') }}
      addLabel={t('draw')}
      onAdd={() => navigation.navigate('GeofenceEditor')}
    >
      {(geofences) => <GeofenceList geofences={geofences} onRefresh={query.refetch} />}
    </CollectionScreen>
  );
}
