import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCoordinate } from '../../components/map/coordinates';
import { buildMarkerLayers } from '../../components/map/layers';
import { MapButton } from '../../components/map/MapButton';
import { MapButtonColumn } from '../../components/map/MapButtonColumn';
import { MapCanvas } from '../../components/map/MapCanvas';
import { CAMERA_DURATION_MS } from '../../components/map/useCameraControl';
import { OptionSheet } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import type { MapInsets, MapMarker } from '../../services/device/map';
import { useTheme, type Theme } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { VehicleTile } from '../vehicles/VehicleTile';
import { buildFleetSources, findOverlappingVehicles } from './fleetSources';
import type { FleetSelection } from './useFleetSelection';

function buildMarker(
  { position, state, plate }: VehicleSummary,
  theme: Theme,
): MapMarker | undefined {
  if (!position) return undefined;
  return {
    coordinate: toCoordinate(position),
    heading: position.heading ?? 0,
    durationMs: CAMERA_DURATION_MS,
    ...buildMarkerLayers({ image: state, theme, label: plate }),
  };
}

export function FleetMap({
  selection,
  insets,
}: {
  selection: FleetSelection;
  insets: MapInsets;
}): ReactNode {
  const { shownVehicles, selectedVehicle, selectVehicle } = selection;
  const { t } = useTranslation(['home', 'vehicles']);
  const theme = useTheme();
  const [overlappingVehicles, setOverlappingVehicles] = useState<VehicleSummary[]>([]);
  const selectedId = selectedVehicle?.id;

  const sources = useMemo(() => {
    const unselectedVehicles = shownVehicles.filter(({ id }) => id !== selectedId);
    return buildFleetSources(unselectedVehicles, theme, (vehicleId) => {
      const candidates = findOverlappingVehicles(unselectedVehicles, vehicleId);
      if (candidates.length > 1) setOverlappingVehicles(candidates);
      else selectVehicle(vehicleId);
    });
  }, [shownVehicles, selectedId, theme, selectVehicle]);

  return (
    <>
      <MapCanvas
        accessibilityLabel={t('mapLabel')}
        sources={sources}
        marker={selectedVehicle && buildMarker(selectedVehicle, theme)}
        camera={selection.camera}
        insets={insets}
        onPress={selection.clearSelection}
        onGestureStart={selection.releaseCamera}
      />
      {shownVehicles.length > 0 && (
        <MapButtonColumn insets={insets}>
          <MapButton
            icon={selection.hasSingleVehicle ? 'locate' : 'expand-outline'}
            accessibilityLabel={t('fitFleet')}
            onPress={selection.fitVehicles}
          />
        </MapButtonColumn>
      )}
      <OptionSheet
        isVisible={overlappingVehicles.length > 0}
        title={t('nearbyVehicles')}
        options={overlappingVehicles.map((vehicle) => ({
          value: vehicle.id,
          title: vehicle.plate,
          subtitle: joinDetails(t(`vehicles:states.${vehicle.state}`), vehicle.driverName),
          leading: <VehicleTile vehicle={vehicle} />,
        }))}
        onSelect={selectVehicle}
        onClose={() => setOverlappingVehicles([])}
      />
    </>
  );
}
