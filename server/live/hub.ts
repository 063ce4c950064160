import { eq, sql } from "drizzle-orm";

import { CLOSE_CODES } from "@/lib/api/socket";

import { type Db, type Listener, logFault } from "../database/database";
import { memberships, sessions } from "../database/tables";
import type { Connection } from "./connection";
import type { Notice, Seat } from "./notices";

const SOCKETS_PER_USER = 5;
export const RESTART_CODE = 1012;

class ConnectionIndex extends Map<string | null, Set<Connection>> {
  at(key: string): Connection[] {
    return [...(this.get(key) ?? [])];
  }

  file(key: string | null, connection: Connection): void {
    if (key) this.set(key, (this.get(key) ?? new Set()).add(connection));
  }

  unfile(key: string | null, connection: Connection): void {
    const filed = this.get(key);
    if (filed?.delete(connection) && filed.size === 0) this.delete(key);
  }
}

/** This instance's sockets, and which group each of them hears. */
export class Hub implements Listener {
  readonly connections = new Set<Connection>();
  private readonly byUser = new ConnectionIndex();
  private readonly byGroup = new ConnectionIndex();
  /** Notices wait here while the sockets are checked after a gap. */
  private delivered: Promise<void> = Promise.resolve();

  constructor(private readonly db: Db) {}

  /** The socket hears no group until `recheck` has seated it. */
  add(connection: Connection): void {
    const { userId } = connection.session;
    const siblings = this.byUser.at(userId).filter(({ open }) => open);
    if (siblings.length >= SOCKETS_PER_USER) siblings[0].socket.close(CLOSE_CODES.replaced, "replaced");
    this.connections.add(connection);
    this.byUser.file(userId, connection);
    connection.socket.once("close", () => {
      this.connections.delete(connection);
      this.byUser.unfile(userId, connection);
      this.byGroup.unfile(connection.seat.groupId, connection);
    });
  }

  /** Seats come from queries and from notices in any order: the highest version is the truth. */
  seat(connection: Connection, seat: Seat): void {
    const former = connection.seat;
    if (seat.version <= former.version) return;
    connection.seat = seat;
    this.byGroup.unfile(former.groupId, connection);
    if (!connection.open) return;
    this.byGroup.file(seat.groupId, connection);
    if (former.groupId) connection.raiseFence();
  }

  /** Reads each socket's seat from the database, closes those that were signed out, and gives the rest. */
  async recheck(connections: Connection[]): Promise<Connection[]> {
    const hashes = connections.map(({ session }) => session.tokenHash);
    const rows = await this.db
      .select({ tokenHash: sessions.tokenHash, seat: { groupId: memberships.groupId, version: memberships.version } })
      .from(sessions)
      .innerJoin(memberships, eq(memberships.userId, sessions.userId))
      .where(sql`${sessions.tokenHash} = any(${sql.param(hashes)})`);
    const seats = new Map(rows.map(({ tokenHash, seat }) => [tokenHash, seat]));
    return connections.filter((connection) => {
      const seat = seats.get(connection.session.tokenHash);
      if (seat) this.seat(connection, seat);
      else connection.socket.close(CLOSE_CODES.signedOut, "signedOut");
      return seat;
    });
  }

  readonly hear = (payload: string): void => {
    this.delivered = this.delivered
      .then(() => (JSON.parse(payload) as Notice[]).forEach((notice) => this.deliver(notice)))
      .catch(logFault);
  };

  /** A removal or a sign-out may have been missed, so nothing is delivered until every socket is checked. */
  readonly resume = (): void => {
    this.delivered = this.delivered
      .then(() => this.recheck([...this.connections]))
      .then((kept) => kept.forEach((connection) => connection.send({ type: "resync" })))
      .catch((error: unknown) => {
        logFault(error);
        this.connections.forEach(({ socket }) => socket.close(RESTART_CODE));
      });
  };

  private deliver(notice: Notice): void {
    if (notice.kind === "event") {
      const { groupId, event } = notice;
      const json = JSON.stringify(event);
      const skipped = event.type === "member_pos" ? event.userId : null;
      for (const connection of this.byGroup.at(groupId)) {
        if (connection.session.userId !== skipped) connection.sendJson(json);
      }
      return;
    }
    for (const connection of this.byUser.at(notice.userId)) {
      if (notice.kind === "seat") this.seat(connection, notice.seat);
      else if (connection.session.tokenHash === notice.tokenHash) {
        connection.socket.close(CLOSE_CODES.signedOut, "signedOut");
      }
    }
  }
}
