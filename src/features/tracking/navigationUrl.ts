import { Platform } from 'react-native';

import type { Coordinates } from '../../services/device/types';

/** Fixed notation, since map apps do not read an exponent such as 1e-7. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns driving directions in Apple Maps on iOS, and a labelled `geo:` URI for any map app otherwise. */
export function buildNavigationUrl(destination: Coordinates, label: string): string {
  const coordinates = formatCoordinates(destination);
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`;

  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}
