import { featureCollection, lineString, point } from '@turf/helpers';

import { toCoordinate } from '../../components/map/coordinates';
import type { PinImage } from '../../components/map/images';
import { buildLineLayer } from '../../components/map/layers';
import type { Coordinate, MapSource } from '../../services/device/map';
import type { Coordinates } from '../../services/device/types';
import type { Colors } from '../../theme';
import type { Motion } from './motion';

export function buildTrailSource(trail: Coordinate[], color: string): MapSource {
  return {
    id: 'trail',
    data: featureCollection(trail.length > 1 ? [lineString(trail)] : []),
    layers: [buildLineLayer('trail', color)],
  };
}

export function buildOwnLocationSource(
  location: Coordinates | undefined,
  colors: Colors,
): MapSource {
  const style = {
    circleRadius: 7,
    circleColor: colors.brand,
    circleStrokeWidth: 3,
    circleStrokeColor: colors.onFill,
  };
  return {
    id: 'own-location',
    data: featureCollection(location ? [point(toCoordinate(location))] : []),
    layers: [{ id: 'own-location', type: 'circle', style }],
  };
}

export function selectMarkerImage(
  motion: Motion,
  isInAlarm: boolean,
  hasHeading: boolean,
): PinImage {
  if (motion === 'stale') return hasHeading ? 'stale' : 'offline';
  if (motion === 'moving') return isInAlarm ? 'movingAlarm' : 'moving';
  return isInAlarm ? 'alarm' : 'parked';
}
