import { CLOSE_CODES, type ClientMessage, type ServerEvent } from "@/lib/api/socket";
import { dialled, dropped, dueStep, hurried, NEW_LINK, pinged, ponged } from "@/lib/live/link";
import { readEvent } from "@/lib/live/read-event";
import { onVisibilityChange } from "@/services/app-visibility";
import { type Connection, onConnectionChange } from "@/services/network";

const TICK_MS = 1000;

interface SocketListener {
  onDrop(): void;
  /** A pong comes as soon as each connection is open. */
  onEvent(event: ServerEvent): void;
  onSignedOut(): void;
}

/** Keeps one socket to the server alive until `close`. It queues nothing. */
export class GroupSocket {
  private link = NEW_LINK;
  private socket: WebSocket | null = null;
  private connection: Connection | null = null;
  private readonly url: string;
  private readonly stops: (() => void)[];

  constructor(
    serverUrl: string,
    token: string,
    private readonly listener: SocketListener,
  ) {
    this.url = `${serverUrl.replace(/^http/i, "ws")}/ws?token=${encodeURIComponent(token)}`;
    const ticker = setInterval(() => this.tick(), TICK_MS);
    this.stops = [
      () => clearInterval(ticker),
      // Not the network store, which only a screen keeps current.
      onConnectionChange((connection) => this.followNetwork(connection)),
      onVisibilityChange((onScreen) => onScreen && this.hurry()),
    ];
  }

  /** Does what is due. A locked Android runs no timer, so each fix calls this too. */
  tick(): void {
    const step = dueStep(this.link, Date.now());
    if (step === "dial") this.dial();
    if (step === "drop") this.drop();
    if (step === "ping") {
      this.link = pinged(this.link, Date.now());
      this.send({ type: "ping" });
    }
  }

  /** Dials, or checks the line, without waiting for its turn. */
  hurry(): void {
    this.link = hurried(this.link);
    this.tick();
  }

  send(message: ClientMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  close(): void {
    for (const stop of this.stops) stop();
    this.hangUp();
    this.link = { ...NEW_LINK, phase: "dialling", forMs: Infinity };
  }

  private followNetwork(connection: Connection): void {
    const before = this.connection;
    this.connection = connection;
    if (!before || (before.online === connection.online && before.cellular === connection.cellular)) return;
    // A socket dies silently with its network, and would hold positions back to deliver them late.
    if (this.socket) this.drop();
    if (connection.online) this.hurry();
  }

  private dial(): void {
    this.link = dialled(this.link, Date.now());
    try {
      this.socket = new WebSocket(this.url);
    } catch {
      return this.drop();
    }
    this.socket.onopen = () => this.send({ type: "ping" });
    this.socket.onmessage = ({ data }) => this.hear(readEvent(data));
    this.socket.onclose = ({ code }) => {
      this.drop();
      if (code === CLOSE_CODES.signedOut) this.listener.onSignedOut();
    };
  }

  private hear(event: ServerEvent | null): void {
    if (!event) return;
    if (event.type === "pong") this.link = ponged(this.link, Date.now());
    this.listener.onEvent(event);
  }

  private drop(): void {
    this.hangUp();
    this.link = dropped(this.link, Date.now(), Math.random());
    this.listener.onDrop();
  }

  /** Waits for no answer: on a dead line there is none. */
  private hangUp(): void {
    const { socket } = this;
    if (!socket) return;
    this.socket = null;
    socket.onmessage = socket.onclose = null;
    // React Native can't close a socket that is still connecting, and would leave it open.
    socket.onopen = () => socket.close();
    socket.close();
  }
}
