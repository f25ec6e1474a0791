import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCoordinate } from '../components/map/coordinates';
import { MapButton } from '../components/map/MapButton';
import { Button } from '../components/ui';
import { EditorSummary } from '../features/mapEditor/EditorSummary';
import { LocateButton } from '../features/mapEditor/LocateButton';
import { MapEditor } from '../features/mapEditor/MapEditor';
import { useEditorCamera } from '../features/mapEditor/useEditorCamera';
import { CoordinatesSheet } from '../features/vehicleForm/CoordinatesSheet';
import { buildDepotSources } from '../features/vehicleForm/depotSources';
import { useDepotAddress } from '../features/vehicleForm/useDepotAddress';
import type { Depot, StackScreenProps } from '../lib/routes';
import type { Coordinate } from '../services/device/map';
import { useTheme } from '../theme';

export function DepotPickerScreen({
  navigation,
  route,
}: StackScreenProps<'DepotPicker'>): ReactNode {
  const { t } = useTranslation('vehicleForm', { keyPrefix: 'depot' });
  const { colors } = useTheme();
  const [depot, setDepot] = useState(route.params.depot);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { camera, centerCamera } = useEditorCamera(depot ? [toCoordinate(depot)] : []);
  const sources = useMemo(() => buildDepotSources(depot, colors), [depot, colors]);
  const address = useDepotAddress(depot)?.address;

  function selectAndCenterDepot(newDepot: Depot): void {
    setDepot(newDepot);
    centerCamera(toCoordinate(newDepot));
  }

  function handleMapPress([lng, lat]: Coordinate): void {
    // The first press zooms in, because the map may still show a whole city or country.
    if (depot) setDepot({ lat, lng });
    else selectAndCenterDepot({ lat, lng });
  }

  return (
    <MapEditor
      title={t('title')}
      accessibilityLabel={t('map')}
      camera={camera}
      sources={sources}
      onPress={handleMapPress}
      controls={
        <>
          <MapButton
            icon="keypad-outline"
            accessibilityLabel={t('enterCoordinates')}
            onPress={() => setIsSheetVisible(true)}
          />
          <LocateButton onLocate={([lng, lat]) => selectAndCenterDepot({ lat, lng })} />
        </>
      }
    >
      <EditorSummary
        icon="home-outline"
        title={address ?? t('prompt')}
        message={t('explanation')}
      />
      <Button
        label={t('confirm')}
        isDisabled={!depot}
        onPress={() => navigation.popTo('VehicleForm', { depot }, { merge: true })}
      />
      <CoordinatesSheet
        isVisible={isSheetVisible}
        onSubmit={selectAndCenterDepot}
        onClose={() => setIsSheetVisible(false)}
      />
    </MapEditor>
  );
}
