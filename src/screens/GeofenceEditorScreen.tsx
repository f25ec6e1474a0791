import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCoordinate } from '../components/map/coordinates';
import {
  Button,
  EmptyState,
  QueryView,
  RowGroupSkeleton,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGroup,
} from '../components/ui';
import { GeofenceEditor } from '../features/geofences/GeofenceEditor';
import { useGeofences } from '../features/geofences/queries';
import type { StackScreenProps } from '../lib/routes';
import { radii } from '../theme';

export function GeofenceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'GeofenceEditor'>): ReactNode {
  const { geofenceId, depot, isForVehicleForm } = route.params ?? {};
  const { t } = useTranslation('geofences');
  const query = useGeofences();
  const geofence = query.data?.find(({ id }) => id === geofenceId);

  function closeEditor(savedId: string): void {
    if (!navigation.isFocused()) return;
    if (isForVehicleForm) navigation.popTo('VehicleForm', { geofenceId: savedId }, { merge: true });
    else navigation.goBack();
  }

  if (geofenceId && !geofence) {
    const missingState = (
      <EmptyState
        icon="scan-outline"
        tone="neutral"
        title={t('editor.unavailable')}
        message={t('editor.unavailableMessage')}
      >
        <Button label={t('editor.showAll')} onPress={() => navigation.popTo('Geofences')} />
      </EmptyState>
    );
    return (
      <Screen title={t('editor.title')}>
        <QueryView query={query} skeleton={<EditorSkeleton />}>
          {() => (query.isFetching ? <EditorSkeleton /> : missingState)}
        </QueryView>
      </Screen>
    );
  }

  return (
    <GeofenceEditor
      geofence={geofence}
      center={depot && toCoordinate(depot)}
      onSaved={closeEditor}
    />
  );
}

function EditorSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <SkeletonGroup>
        <Skeleton height={420} radius={radii.card} />
        <RowGroupSkeleton rowCount={1} />
      </SkeletonGroup>
    </ScrollContent>
  );
}
