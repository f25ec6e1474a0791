import type { Schemas } from '../api/types';

export type ServerMessage = Schemas['ServerMessage'];

/** Close code for a token that is revoked or expired. */
export const TOKEN_REJECTED_CLOSE_CODE = 4401;
export const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a heartbeat after 15 seconds without another message. */
export const HEARTBEAT_TIMEOUT_MS = 40_000;
export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketClientOptions {
  apiUrl: string;
  token: string;
  onMessage: (message: ServerMessage) => void;
  /** Called when a connection or a connection attempt fails. */
  onConnectionLost: () => void;
  onTokenRejected: (token: string) => void;
}

/** Keeps one authenticated connection to `WS /live` open between `connect` and `disconnect`. */
export class SocketClient {
  private socket: WebSocket | null = null;
  /** The heartbeat watchdog while there is a socket, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: SocketClientOptions) {}

  connect(): void {
    const socket = new WebSocket(`${this.options.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => this.sendMessage({ type: 'authenticate', token: this.options.token });
    socket.onmessage = (event) => this.handleMessage(JSON.parse(event.data));
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private sendMessage(message: Schemas['ClientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerMessage): void {
    this.failureCount = 0;
    this.setTimer(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    this.options.onMessage(message);
  }

  private handleClose(code: number): void {
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      this.disconnect();
      this.options.onTokenRejected(this.options.token);
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const backoffMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads out the clients that one server restart disconnected.
    this.setTimer(() => this.connect(), backoffMs * (0.5 + Math.random() / 2));
    this.options.onConnectionLost();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
