import type { Depot } from '../../lib/routes';
import { normalizeTypedText } from '../../lib/typedText';
import constraints from '../../services/api/constraints.json';

const { depotLat: latLimits, depotLng: lngLimits } = constraints.VehicleCreate;

const DEGREES = String.raw`([-+]?\d+(?:\.\d+)?)°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES} ?([NS])?[,;\s]+${DEGREES} ?([EW])?\)?$`,
);

/** Parses decimal degrees as map apps copy them: "41.88, -87.65" or "41.88° N, 87.65° W". */
export function parseCoordinates(text: string): Depot | null {
  const normalizedText = normalizeTypedText(text).replace(/[−–]/g, '-').toUpperCase();
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, latText, latHemisphere, lngText, lngHemisphere] = match;
  const lat = latHemisphere === 'S' ? -Math.abs(Number(latText)) : Number(latText);
  const lng = lngHemisphere === 'W' ? -Math.abs(Number(lngText)) : Number(lngText);
  const isInRange = Math.abs(lat) <= latLimits.maximum && Math.abs(lng) <= lngLimits.maximum;
  return isInRange ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: Depot): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
