import type { Schemas } from '../../services/api/types';

export type AlarmSummary = Schemas['AlarmSummary'];
export type AlarmDetail = Schemas['AlarmDetail'];
export type AlarmType = Schemas['AlarmType'];
export type AlarmState = Schemas['AlarmState'];

/** An alarm from a list, whose detail fields may not have loaded. */
export type PartialAlarm = AlarmSummary & Partial<AlarmDetail>;

export type AlarmAction = 'acknowledge' | 'close';

export interface AlarmFilters {
  state?: AlarmState;
  type?: AlarmType;
  vehicleId?: string;
}
