import type { Coordinate } from '../../services/device/map';
import type { Coordinates } from '../../services/device/types';

export function toCoordinate({ lat, lng }: Coordinates): Coordinate {
  return [lng, lat];
}
