import type { Schemas } from '../../services/api/types';

export type AlarmSummary = Schemas['AlarmSummary'];
export type AlarmDetail = Schemas['AlarmDetail'];
export type AlarmType = Schemas['AlarmType'];
export type AlarmState = Schemas['AlarmState'];

export type AlarmAction = 'acknowledge' | 'close';

export interface AlarmFilters {
  state?: AlarmState;
  type?: AlarmType;
  vehicleId?: string;
}
