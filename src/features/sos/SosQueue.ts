import { randomUUID } from 'expo-crypto';

import { getServerTime } from '../../lib/serverClock';
import { ApiError } from '../../services/api/errors';
import type { LocationProvider, Unsubscribe } from '../../services/device/types';
import { deleteStoredCall, loadCall, storeCall } from './callStorage';
import type { QueuedCall, SosRequest } from './types';

const RETRY_INTERVAL_MS = 15_000;
const LOCATION_TIMEOUT_MS = 3_000;
/** After a 401 the call stays stored, and is sent when its user has signed in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function getServerTimestamp(): string {
  return new Date(getServerTime()).toISOString();
}

/**
 * Holds one user's unconfirmed call in device storage and sends it until the server responds.
 * Attempts may overlap, because the server ignores a repeated `clientRef`.
 */
export class SosQueue {
  /** Undefined until device storage has been read. */
  private call: QueuedCall | null | undefined;
  private isRunning = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly userId: string,
    private readonly location: LocationProvider,
    private readonly sendRequest: (request: SosRequest) => Promise<void>,
  ) {}

  getSnapshot = (): QueuedCall | null | undefined => this.call;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async startSending(): Promise<void> {
    this.isRunning = true;
    this.setCall(await loadCall(this.userId));
    await this.sendCall();
  }

  /** The call stays in storage. */
  stopSending(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  async enqueueCall(vehicleId: string | undefined): Promise<void> {
    if (this.call) return;
    const call: QueuedCall = {
      request: { clientRef: randomUUID(), triggeredAt: getServerTimestamp(), vehicleId },
      state: 'sending',
      hasFailed: false,
      nextAttemptAt: getServerTime(),
    };
    this.setCall(call);
    await storeCall(this.userId, call);
    await this.sendCall();
  }

  removeCall(clientRef: string): void {
    if (this.call?.request.clientRef !== clientRef) return;
    clearTimeout(this.retryTimer);
    this.setCall(null);
    void deleteStoredCall(this.userId);
  }

  /** Makes one attempt now and schedules the next. */
  async sendCall(): Promise<void> {
    if (!this.isRunning || !this.call || this.call.state === 'refused') return;
    const { clientRef } = this.call.request;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.sendCall(), RETRY_INTERVAL_MS);
    const nextAttemptAt = getServerTime() + RETRY_INTERVAL_MS;
    this.updateCall(clientRef, { state: 'sending', nextAttemptAt });

    const request = await this.refreshPosition(clientRef);
    if (!request) return;
    try {
      await this.sendRequest(request);
      this.removeCall(clientRef);
    } catch (error) {
      const state = isRefusal(error) ? 'refused' : 'waiting';
      this.updateCall(clientRef, { state, hasFailed: true });
    }
  }

  /** Resolves to null if the call is no longer active after the lookup. */
  private async refreshPosition(clientRef: string): Promise<SosRequest | null> {
    const coordinates = await this.location.getCurrentCoordinates(LOCATION_TIMEOUT_MS);
    const call = this.findActiveCall(clientRef);
    if (!call) return null;
    if (!coordinates) return call.request;
    const request = { ...call.request, ...coordinates, positionTs: getServerTimestamp() };
    this.updateCall(clientRef, { request });
    return request;
  }

  /** Null once the call is removed or refused or the queue has stopped, which ends its attempts. */
  private findActiveCall(clientRef: string): QueuedCall | null {
    const { call, isRunning } = this;
    const isActive = isRunning && call?.request.clientRef === clientRef && call.state !== 'refused';
    return isActive ? call : null;
  }

  private updateCall(clientRef: string, changes: Partial<QueuedCall>): void {
    const call = this.findActiveCall(clientRef);
    if (!call) return;
    const updatedCall = { ...call, ...changes };
    void storeCall(this.userId, updatedCall);
    this.setCall(updatedCall);
  }

  private setCall(call: QueuedCall | null): void {
    this.call = call;
    this.listeners.forEach((listener) => listener());
  }
}
