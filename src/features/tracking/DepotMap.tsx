import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCanvas } from '../../components/map/MapCanvas';
import { buildPinSource } from '../../components/map/sources';
import { STREET_ZOOM } from '../../components/map/useCameraControl';
import type { Coordinate, MapInsets } from '../../services/device/map';
import type { VehicleDetail } from '../vehicles/types';

/** The map for a vehicle that has no position yet. */
export function DepotMap({
  vehicle,
  insets,
}: {
  vehicle: VehicleDetail;
  insets: MapInsets;
}): ReactNode {
  const { t } = useTranslation('tracking');
  const { depotLng, depotLat } = vehicle;

  const content = useMemo(() => {
    const coordinate: Coordinate = [depotLng, depotLat];
    return {
      sources: [buildPinSource('depot', [{ coordinate, image: 'depot' }])],
      camera: { center: coordinate, zoom: STREET_ZOOM },
    };
  }, [depotLng, depotLat]);

  return <MapCanvas accessibilityLabel={t('depotMapLabel')} insets={insets} {...content} />;
}
