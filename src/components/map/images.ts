/* eslint-disable import/no-unresolved -- Metro resolves each name to its @3x file. */
import alarm from '../../../assets/map/alarm.png';
import depot from '../../../assets/map/depot.png';
import end from '../../../assets/map/end.png';
import labelDark from '../../../assets/map/labelDark.png';
import labelLight from '../../../assets/map/labelLight.png';
import moving from '../../../assets/map/moving.png';
import movingAlarm from '../../../assets/map/movingAlarm.png';
import offline from '../../../assets/map/offline.png';
import parked from '../../../assets/map/parked.png';
import sos from '../../../assets/map/sos.png';
import stale from '../../../assets/map/stale.png';
import start from '../../../assets/map/start.png';
import type { MapImage } from '../../services/device/map';
import type { ColorName } from '../../theme';

const LABEL_STRETCH_AREA: MapImage['stretchArea'] = [33, 33, 63, 63];

interface PinAppearance extends MapImage {
  color: ColorName;
  /** An arrow turns to the heading; every other pin stays upright. */
  isArrow: boolean;
}

export const pinImages = {
  moving: { asset: moving, color: 'success', isArrow: true },
  movingAlarm: { asset: movingAlarm, color: 'error', isArrow: true },
  stale: { asset: stale, color: 'offline', isArrow: true },
  parked: { asset: parked, color: 'brand', isArrow: false },
  offline: { asset: offline, color: 'offline', isArrow: false },
  alarm: { asset: alarm, color: 'error', isArrow: false },
  sos: { asset: sos, color: 'error', isArrow: false },
  start: { asset: start, color: 'textSecondary', isArrow: false },
  end: { asset: end, color: 'textSecondary', isArrow: false },
  depot: { asset: depot, color: 'textSecondary', isArrow: false },
} satisfies Record<string, PinAppearance>;

export type PinImage = keyof typeof pinImages;

export const mapImages: Record<string, MapImage> = {
  ...pinImages,
  labelLight: { asset: labelLight, stretchArea: LABEL_STRETCH_AREA },
  labelDark: { asset: labelDark, stretchArea: LABEL_STRETCH_AREA },
};
