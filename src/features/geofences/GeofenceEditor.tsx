import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildGeofenceSource } from '../../components/map/sources';
import { SubmitButton } from '../../components/SubmitButton';
import { ErrorBanner, IconButton, showToast, useDiscardPrompt } from '../../components/ui';
import { useServices } from '../../context/services';
import type { Coordinate } from '../../services/device/map';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { LocateButton } from '../mapEditor/LocateButton';
import { MapEditor } from '../mapEditor/MapEditor';
import { useEditorCamera } from '../mapEditor/useEditorCamera';
import { DraftStatus } from './DraftStatus';
import { GeofenceNameSheet } from './GeofenceNameSheet';
import { isSelfIntersecting, MIN_VERTEX_COUNT } from './polygons';
import { useGeofenceRequests, type Geofence } from './queries';
import { usePolygonDraft } from './usePolygonDraft';

interface GeofenceEditorProps {
  /** Omitted for a new geofence. */
  geofence?: Geofence;
  /** Where the map opens for a new geofence. */
  center?: Coordinate;
  onSaved: (geofenceId: string) => void;
}

export function GeofenceEditor({ geofence, center, onSaved }: GeofenceEditorProps): ReactNode {
  const { t } = useTranslation(['geofences', 'common']);
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { createGeofence, updateGeofence } = useGeofenceRequests();
  const { camera, centerCamera } = useEditorCamera(geofence?.polygon ?? (center ? [center] : []));
  const { vertices, hasChanges, ...draft } = usePolygonDraft(geofence?.polygon ?? []);
  const { discardPrompt, allowExit } = useDiscardPrompt(hasChanges);
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);

  const hasIntersection = useMemo(() => isSelfIntersecting(vertices), [vertices]);
  const isValid = vertices.length >= MIN_VERTEX_COUNT && !hasIntersection;
  const sources = useMemo(
    () => [buildGeofenceSource(vertices, colors, { hasIntersection })],
    [vertices, hasIntersection, colors],
  );

  function finishEditing(geofenceId: string): void {
    setIsNameSheetVisible(false);
    allowExit();
    haptics.playFeedback('success');
    showToast(t('saved'));
    onSaved(geofenceId);
  }

  const update = useMutation({
    mutationFn: (geofenceId: string) => updateGeofence(geofenceId, { polygon: vertices }),
    onSuccess: (_, geofenceId) => finishEditing(geofenceId),
  });

  return (
    <MapEditor
      title={geofence?.name ?? t('editor.newTitle')}
      accessibilityLabel={t('editor.map')}
      camera={camera}
      sources={sources}
      handles={vertices}
      onPress={draft.addVertex}
      onHandleDragEnd={draft.moveVertex}
      controls={<LocateButton onLocate={centerCamera} />}
    >
      <DraftStatus vertices={vertices} hasIntersection={hasIntersection} />
      <ErrorBanner error={update.error} />
      <View style={styles.actions}>
        <IconButton
          variant="secondary"
          style={styles.tool}
          icon="arrow-undo-outline"
          accessibilityLabel={t('editor.undo')}
          isDisabled={!hasChanges}
          onPress={draft.undoChange}
        />
        <IconButton
          variant="secondary"
          style={styles.tool}
          icon="eraser"
          accessibilityLabel={t('editor.clear')}
          isDisabled={vertices.length === 0}
          onPress={draft.clearVertices}
        />
        <View style={styles.submit}>
          <SubmitButton
            label={geofence ? t('save') : t('common:continue')}
            isDisabled={!hasChanges || !isValid}
            isPending={update.isPending}
            onPress={() => (geofence ? update.mutate(geofence.id) : setIsNameSheetVisible(true))}
          />
        </View>
      </View>
      <GeofenceNameSheet
        isVisible={isNameSheetVisible}
        title={t('name.createTitle')}
        onSave={async (name) => finishEditing(await createGeofence({ name, polygon: vertices }))}
        onClose={() => setIsNameSheetVisible(false)}
      />
      {discardPrompt}
    </MapEditor>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  tool: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  submit: { flex: 1, gap: spacing.sm },
});
