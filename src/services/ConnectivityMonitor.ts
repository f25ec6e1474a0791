import type { Unsubscribe } from './device/types';

export type Connectivity =
  | { status: 'online'; isOnline: true; offlineSince: null }
  | {
      status: 'phoneOffline' | 'serverUnreachable';
      isOnline: false;
      /** Time of the last response from the server, in epoch milliseconds. */
      offlineSince: number;
    };

const ONLINE: Connectivity = { status: 'online', isOnline: true, offlineSince: null };

/** Combines the phone's network state with the outcome of requests. */
export class ConnectivityMonitor {
  private isNetworkConnected = true;
  private hasLastRequestFailed = false;
  private lastResponseAt: number | null = null;
  private snapshot = ONLINE;
  private readonly listeners = new Set<() => void>();

  getSnapshot = (): Connectivity => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  recordNetworkState = (isConnected: boolean): void => {
    // Failures without a network say nothing about the server.
    if (isConnected && !this.isNetworkConnected) this.hasLastRequestFailed = false;
    this.isNetworkConnected = isConnected;
    this.publishSnapshot();
  };

  /** A response overrides the network state, which can stay "offline" after backgrounding. */
  recordResponse(): void {
    this.isNetworkConnected = true;
    this.hasLastRequestFailed = false;
    this.lastResponseAt = Date.now();
    this.publishSnapshot();
  }

  recordFailure(): void {
    this.hasLastRequestFailed = true;
    this.publishSnapshot();
  }

  /** After a cold start, the age of the cached data is the only record of the last response. */
  recordCachedResponse(receivedAt: number): void {
    this.lastResponseAt ??= receivedAt;
    this.publishSnapshot();
  }

  private buildSnapshot(): Connectivity {
    if (this.isNetworkConnected && !this.hasLastRequestFailed) return ONLINE;
    return {
      status: this.isNetworkConnected ? 'serverUnreachable' : 'phoneOffline',
      isOnline: false,
      offlineSince: this.lastResponseAt ?? this.snapshot.offlineSince ?? Date.now(),
    };
  }

  private publishSnapshot(): void {
    const { status, offlineSince } = this.snapshot;
    const snapshot = this.buildSnapshot();
    if (snapshot.status === status && snapshot.offlineSince === offlineSince) return;
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
