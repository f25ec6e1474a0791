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
  /** The outcome of the last request since the network state changed, if there was one. */
  private isServerReachable: boolean | undefined;
  private lastResponseAt: number | null = null;
  private snapshot = ONLINE;
  private readonly listeners = new Set<() => void>();

  getSnapshot = (): Connectivity => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  recordNetworkState = (isConnected: boolean): void => {
    // Only a network that stays connected keeps the outcome of the last request valid.
    if (!isConnected || !this.isNetworkConnected) this.isServerReachable = undefined;
    this.isNetworkConnected = isConnected;
    this.publishSnapshot();
  };

  /** A response overrides the network state, which can stay "offline" after backgrounding. */
  recordResponse(): void {
    this.isServerReachable = true;
    this.lastResponseAt = Date.now();
    this.publishSnapshot();
  }

  recordFailure(): void {
    this.isServerReachable = false;
    this.publishSnapshot();
  }

  /** After a cold start, the age of the cached data is the only record of the last response. */
  recordCachedResponse(receivedAt: number): void {
    this.lastResponseAt ??= receivedAt;
    this.publishSnapshot();
  }

  private buildSnapshot(): Connectivity {
    if (this.isServerReachable ?? this.isNetworkConnected) return ONLINE;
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
