import type { Schemas } from '../../services/api/types';

export type SosCall = Schemas['SosCallSchema'];
export type SosRequest = Schemas['SosCallCreate'];

/** A call that the server has not confirmed. */
export interface QueuedCall {
  request: SosRequest;
  state: 'sending' | 'waiting' | 'refused';
  hasFailed: boolean;
  /** Server time in epoch milliseconds. */
  nextAttemptAt: number;
}
