import { sql } from "drizzle-orm";

import type { ServerEvent } from "@/lib/api/socket";

import { CHANNEL, type Db } from "../database/database";

/** A user's membership row, as a socket knows it. */
export interface Seat {
  groupId: string | null;
  version: number;
}

export interface SeatNotice {
  kind: "seat";
  userId: string;
  seat: Seat;
}

/** What the instances tell each other, and themselves. */
export type Notice =
  | SeatNotice
  | { kind: "event"; groupId: string; event: ServerEvent }
  | { kind: "signedOut"; userId: string; tokenHash: string };

/** NOTIFY refuses 8,000 bytes. No one notice comes near that: a clip's carries no audio. */
const PAYLOAD_BYTES = 7900;

export function toGroup(groupId: string, event: ServerEvent): Notice {
  return { kind: "event", groupId, event };
}

/** Every instance hears the notices if and when the transaction commits, and all hear them in the same order. */
export async function publish(tx: Db, notices: Notice[]): Promise<void> {
  const payloads: string[][] = [];
  let room = 0;
  for (const notice of notices) {
    const json = JSON.stringify(notice);
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      payloads.push([]);
      room = PAYLOAD_BYTES;
    }
    payloads[payloads.length - 1].push(json);
    room -= bytes;
  }
  for (const parts of payloads) await tx.execute(sql`select pg_notify(${CHANNEL}, ${`[${parts.join(",")}]`})`);
}
