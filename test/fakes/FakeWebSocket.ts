const ABNORMAL_CLOSE_CODE = 1006;

/** Replaces the global `WebSocket` in tests. A socket stays unopened until a test opens it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket has been created');
    return socket;
  }

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  simulateOpen() {
    this.onopen?.();
  }

  simulateMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  simulateClose(code = ABNORMAL_CLOSE_CODE) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
