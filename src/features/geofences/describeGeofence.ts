import { i18n } from '../../i18n';
import { formatDistance } from '../../lib/formatMeasurement';
import { preventWrapping } from '../../lib/formatText';
import type { Coordinate } from '../../services/device/map';
import { measurePerimeterKm } from './polygons';
import type { Geofence } from './queries';

export function describeUsage({ vehicles }: Geofence): string {
  const count = vehicles.length;
  return count > 0 ? i18n.t('geofences:vehicleCount', { count }) : i18n.t('geofences:unused');
}

export function describePerimeter(vertices: Coordinate[]): string {
  const distance = formatDistance(measurePerimeterKm(vertices));
  return preventWrapping(i18n.t('geofences:perimeter', { distance }));
}
