import type { IconName } from '../../components/ui';
import type { Tone } from '../../theme';
import type { AlarmState, AlarmType } from './types';

export const alarmTypeIcons: Record<AlarmType, IconName> = {
  overspeed: 'speedometer',
  boundary: 'exit',
  tamper: 'construct',
  offline: 'cloud-offline',
  lowVoltage: 'battery-dead',
  overtime: 'hourglass',
};

export const alarmStateTones: Record<AlarmState, Tone> = {
  open: 'error',
  acknowledged: 'warning',
  closed: 'neutral',
};
