import { setTimeout as delay } from "node:timers/promises";
import { and, eq, sql } from "drizzle-orm";

import { type Db, logFault } from "../database/database";
import { memberships } from "../database/tables";
import { reseat, withGroupsLocked } from "../groups/roster";
import { publish, type Seat, toGroup } from "./notices";

export interface Position {
  userId: string;
  tokenHash: string;
  /** Of the sender's seat when the position arrived. */
  version: number;
  lat: number;
  lon: number;
  at: number;
}

const BATCH_MS = 50;
/** More than this are waiting only when the database has stalled. */
const MAX_WAITING = 50_000;

const senderOf = ({ userId, version }: { userId: string; version: number }): string => `${userId} ${version}`;

/** Stores each sender's newest position and announces them all, but only for seats that are still current. */
async function storePositions(tx: Db, batch: Position[]): Promise<void> {
  const newest = [...new Map(batch.map((position) => [senderOf(position), position])).values()];
  // An update locks its rows in any order, so two instances that hold the same riders would deadlock.
  await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(sql`${memberships.userId} = any(${sql.param(newest.map(({ userId }) => userId))})`)
    .orderBy(memberships.userId)
    .for("update");
  const stored = await tx
    .update(memberships)
    .set({
      lastLat: sql`sent.lat`,
      lastLon: sql`sent.lon`,
      lastAt: sql`to_timestamp(sent.at / 1000)`,
      lastFrom: sql`sent."tokenHash"`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(newest)}::text::json)
        as sent("userId" uuid, "tokenHash" text, version integer, lat float8, lon float8, at float8)`,
    )
    .where(and(eq(memberships.userId, sql`sent."userId"`), eq(memberships.version, sql`sent.version`)))
    .returning({ userId: memberships.userId, version: memberships.version, groupId: memberships.groupId });

  const groupIds = new Map(stored.map((row) => [senderOf(row), row.groupId]));
  const notices = batch.flatMap((position) => {
    const { userId, lat, lon, at } = position;
    const groupId = groupIds.get(senderOf(position));
    return groupId ? toGroup(groupId, { type: "member_pos", userId, lat, lon, at }) : [];
  });
  await publish(tx, notices);
}

/** Gathers the positions of all sockets into one transaction at a time. */
export class PositionWriter {
  private waiting: Position[] = [];
  private written: Promise<void> = Promise.resolve();

  constructor(private readonly db: Db) {}

  add(position: Position): void {
    if (this.waiting.length >= MAX_WAITING || this.waiting.push(position) > 1) return;
    this.written = Promise.all([this.written, delay(BATCH_MS)])
      .then(() => {
        const batch = this.waiting.splice(0);
        return withGroupsLocked(this.db, (tx) => storePositions(tx, batch), "shared");
      })
      .catch(logFault);
  }

  /** Resolves once every position so far has been written. */
  drain(): Promise<void> {
    return this.written;
  }
}

/**
 * Erases the user's position for everyone, unless `goesOn` holds for the device that sent it.
 * Voids those on their way, and gives the seat under which later ones count.
 */
export function stopSharing(db: Db, userId: string, goesOn = (_tokenHash: string): boolean => false): Promise<Seat> {
  const stop = async (tx: Db): Promise<Seat> => {
    const own = eq(memberships.userId, userId);
    const [{ groupId, lastAt, lastFrom }] = await tx.select().from(memberships).where(own).for("update");
    const keepPosition = lastFrom !== null && goesOn(lastFrom);
    const [notice] = await reseat(tx, own, {}, { keepPosition });
    const hidden = groupId && lastAt && !keepPosition;
    await publish(tx, hidden ? [notice, toGroup(groupId, { type: "member_hidden", userId })] : [notice]);
    return notice.seat;
  };
  return withGroupsLocked(db, stop, "shared");
}
