import type { QueuedCall, SosCall } from './types';

const RESPONSE_TIMEOUT_MS = 60_000;

export type CallStatus =
  'sending' | 'queued' | 'unconfirmed' | 'refused' | 'noAdmin' | 'unanswered' | SosCall['state'];

export function getQueuedCallStatus(call: QueuedCall, isOnline: boolean): CallStatus {
  if (call.state === 'refused') return 'refused';
  if (!isOnline) return 'queued';
  return call.hasFailed ? 'unconfirmed' : 'sending';
}

export function getSentCallStatus(call: SosCall, now: number): CallStatus {
  if (call.state !== 'sent') return call.state;
  if (call.alertedAdminCount === 0) return 'noAdmin';
  return now - Date.parse(call.createdAt) >= RESPONSE_TIMEOUT_MS ? 'unanswered' : 'sent';
}
