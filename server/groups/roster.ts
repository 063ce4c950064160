import { eq, type SQL, sql } from "drizzle-orm";

import type { Group, Member } from "@/lib/api/group";

import { ApiError } from "../api-error";
import { type Db, LOCKS } from "../database/database";
import { countTry, MINUTE_MS } from "../database/limits";
import { accounts, groups, memberships } from "../database/tables";
import type { SeatNotice } from "../live/notices";

export const GROUP_FIELDS = { id: groups.id, name: groups.name, code: groups.code, ownerId: groups.ownerId };
export const NO_POSITION = { lastLat: null, lastLon: null, lastAt: null, lastFrom: null };

/**
 * A transaction during which no instance changes who is in which group. Changes are rare and short, so one lock serves
 * all groups, and a move between two of them can't deadlock. Position writes hold it shared.
 */
export function withGroupsLocked<Result>(
  db: Db,
  job: (tx: Db) => Promise<Result>,
  mode: "alone" | "shared" = "alone",
): Promise<Result> {
  return db.transaction(async (tx) => {
    const lock = sql.raw(mode === "shared" ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock");
    await tx.execute(sql`select ${lock}(${LOCKS.groups})`);
    return job(tx);
  });
}

/** Keeps one account from holding that lock, or filling its group's sockets, with creates, joins and renames. */
export function countChange(db: Db, userId: string): Promise<void> {
  return countTry(db, [{ key: `changes ${userId}`, max: 30, windowMs: MINUTE_MS }]);
}

export function notMember(): ApiError {
  return new ApiError(403, "notMember", "You are not in that group.");
}

export async function currentGroup(db: Db, userId: string): Promise<Group | undefined> {
  const [group] = await db
    .select(GROUP_FIELDS)
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId));
  return group;
}

/** A group that does not exist is refused as any other is. */
export async function requireMember(db: Db, userId: string, groupId: string | null): Promise<Group> {
  const group = await currentGroup(db, userId);
  if (group?.id !== groupId) throw notMember();
  return group;
}

/** In order of joining. */
export async function membersOf(db: Db, groupId: string): Promise<Member[]> {
  const { userId, lastLat, lastLon, lastAt } = memberships;
  const rows = await db
    .select({ userId, displayName: accounts.displayName, lastLat, lastLon, lastAt })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(memberships.joinedAt, userId);
  return rows.map((row) => ({ ...row, sharing: row.lastAt !== null, lastAt: row.lastAt?.getTime() ?? null }));
}

/** Erases the chosen members' positions, voids those on their way, and gives the notices that tell their sockets. */
export async function reseat(
  tx: Db,
  who: SQL,
  move: { groupId?: string | null; joinedAt?: SQL | null } = {},
  { keepPosition = false } = {},
): Promise<SeatNotice[]> {
  const rows = await tx
    .update(memberships)
    .set({ ...move, ...(!keepPosition && NO_POSITION), version: sql`${memberships.version} + 1` })
    .where(who)
    .returning();
  return rows.map(({ userId, groupId, version }) => ({ kind: "seat", userId, seat: { groupId, version } }));
}
