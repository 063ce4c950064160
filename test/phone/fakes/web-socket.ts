import { device } from "./device";

type Handler<Event> = ((event: Event) => void) | null;

/** React Native's WebSocket with nothing at the far end: the test plays the server. It replaces the global one. */
export class FakeSocket {
  static readonly OPEN = 1;
  /** Every socket that the app has dialled during this test. */
  static dialled: FakeSocket[] = [];
  static onDial: (socket: FakeSocket) => void = () => {};

  readyState = 0;
  onopen: Handler<void> = null;
  onmessage: Handler<{ data: unknown }> = null;
  onclose: Handler<{ code: number }> = null;
  /** The server's ear. */
  onSend: (text: string) => void = () => {};
  private readonly owner = device.process;

  constructor(readonly url: string) {
    FakeSocket.dialled.push(this);
    void Promise.resolve().then(() => FakeSocket.onDial(this));
  }

  get isOpen() {
    return this.readyState === FakeSocket.OPEN && this.owner === device.process;
  }

  send(text: string) {
    if (this.readyState === 0) throw new Error("INVALID_STATE_ERR");
    if (this.isOpen) this.onSend(text);
  }

  /** As on Android, closing a socket that is still connecting does not stop it from opening. */
  close() {
    this.readyState = 2;
  }

  accept() {
    this.readyState = FakeSocket.OPEN;
    if (this.isOpen) this.onopen?.();
  }

  deliver(data: unknown) {
    if (this.isOpen) this.onmessage?.({ data });
  }

  end(code = 1006) {
    this.readyState = 3;
    if (this.owner === device.process) this.onclose?.({ code });
  }
}

export function installFakeSocket() {
  Object.assign(FakeSocket, { dialled: [], onDial: () => {} });
  Object.assign(globalThis, { WebSocket: FakeSocket });
}
