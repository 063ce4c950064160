import type { WebSocket } from "ws";

import type { ServerEvent } from "@/lib/api/socket";

import type { Session } from "../accounts/sessions";
import type { Seat } from "./notices";

/** Events unsent beyond what the system buffers. A client this far behind does better to reconnect. */
const MAX_BACKLOG_BYTES = 256 * 1024;

/** One signed-in socket. */
export class Connection {
  /** Set by the hub. */
  seat: Seat = { groupId: null, version: -1 };
  /** The payload of the ping whose pong we wait for, before positions count again. */
  private fence: string | null = null;
  private heard = true;

  constructor(
    readonly socket: WebSocket,
    readonly session: Session,
  ) {
    const hear = (): void => void (this.heard = true);
    socket.on("message", hear).on("pong", hear);
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** True while what arrives may have been sent before the seat last changed. */
  get fenced(): boolean {
    return this.fence !== null;
  }

  /** A socket keeps its order, so whatever the client sent before now arrives before this ping's pong. */
  raiseFence(): void {
    this.fence = String(this.seat.version);
    this.socket.ping(this.fence);
  }

  /** Only for the change of seat that raised it. */
  lowerFence(version: string): void {
    if (version === this.fence) this.fence = null;
  }

  send(event: ServerEvent): void {
    this.sendJson(JSON.stringify(event));
  }

  sendJson(json: string): void {
    if (this.socket.bufferedAmount > MAX_BACKLOG_BYTES) this.socket.terminate();
    else if (this.open) this.socket.send(json);
  }

  /** Drops the socket if nothing came since the last beat. */
  beat(): void {
    if (!this.heard) return this.socket.terminate();
    this.heard = false;
    // A client may answer only its newest ping, so this one repeats the fence.
    this.socket.ping(this.fence ?? "");
  }
}
