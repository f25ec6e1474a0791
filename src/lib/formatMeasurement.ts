import { i18n } from '../i18n';

const t = i18n.getFixedT(null, 'format');

/** "350 m" (to the nearest 10 m) below one kilometre, otherwise "38.6 km". */
export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return t('meters', { value: meters });
  return t('kilometers', { value: distanceKm.toFixed(1) });
}

/** "24 km/h". */
export function formatSpeed(speedKmh: number): string {
  return t('speed', { value: Math.round(speedKmh) });
}

/** "13.8 V". */
export function formatVoltage(volts: number): string {
  return t('voltage', { value: volts.toFixed(1) });
}
