import { desc, gt, inArray, lte, sql } from "drizzle-orm";

import { dropIdleSessions } from "../accounts/sessions";
import type { Database } from "../database/database";
import { DAY_MS } from "../database/limits";
import { clips, memberships, smsCodes, tallies } from "../database/tables";
import { publish, toGroup } from "../live/notices";
import { NO_POSITION, withGroupsLocked } from "./roster";

/** Deletes what has had its time, and the oldest clips beyond the storage allowed. Every instance may run it. */
export async function sweep({ db, vacuum }: Database, clipStorageBytes: number): Promise<void> {
  const now = new Date();
  const dayAgo = new Date(now.getTime() - DAY_MS);
  await db.delete(smsCodes).where(lte(smsCodes.expiresAt, now));
  await db.delete(tallies).where(lte(tallies.expiresAt, now));
  await dropIdleSessions(db);

  await withGroupsLocked(db, async (tx) => {
    const hidden = await tx.update(memberships).set(NO_POSITION).where(lte(memberships.lastAt, dayAgo)).returning();
    await publish(
      tx,
      hidden.flatMap(({ groupId, userId }) => (groupId ? toGroup(groupId, { type: "member_hidden", userId }) : [])),
    );

    await tx.delete(clips).where(lte(clips.createdAt, dayAgo));
    const bytesSince = sql<number>`sum(octet_length(${clips.audio})) over (order by ${desc(clips.createdAt)}, ${clips.id})`;
    const ranked = tx
      .select({ id: clips.id, bytesSince: bytesSince.as("bytes_since") })
      .from(clips)
      .as("ranked");
    const surplus = tx.select({ id: ranked.id }).from(ranked).where(gt(ranked.bytesSince, clipStorageBytes));
    await tx.delete(clips).where(inArray(clips.id, surplus));
  });
  await vacuum();
}
