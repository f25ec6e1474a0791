import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { List } from '../../components/ui';
import { GeofenceCard } from './GeofenceCard';
import { GeofenceSheets, type GeofenceSheetName } from './GeofenceSheets';
import type { Geofence } from './queries';

interface GeofenceListProps {
  geofences: Geofence[];
  onRefresh: () => Promise<unknown>;
}

export function GeofenceList({ geofences, onRefresh }: GeofenceListProps): ReactNode {
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string>();
  const [visibleSheet, setVisibleSheet] = useState<GeofenceSheetName | null>(null);
  const selectedGeofence = geofences.find(({ id }) => id === selectedId);

  return (
    <>
      <List
        data={geofences}
        keyExtractor={({ id }) => id}
        onRefresh={onRefresh}
        renderItem={({ item }) => (
          <GeofenceCard
            geofence={item}
            onPress={() => navigation.navigate('GeofenceEditor', { geofenceId: item.id })}
            onMenuPress={() => {
              setSelectedId(item.id);
              setVisibleSheet('menu');
            }}
          />
        )}
      />
      {selectedGeofence && (
        <GeofenceSheets
          key={selectedId}
          geofence={selectedGeofence}
          visibleSheet={visibleSheet}
          onSheetChange={setVisibleSheet}
        />
      )}
    </>
  );
}
