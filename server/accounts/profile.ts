import { eq } from "drizzle-orm";

import type { Profile } from "@/lib/api/group";

import type { Db } from "../database/database";
import { accounts, groups, memberships } from "../database/tables";
import { GROUP_FIELDS, withGroupsLocked } from "../groups/roster";
import { publish, toGroup } from "../live/notices";

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const [profile] = await db
    .select({ userId: accounts.id, phone: accounts.phone, displayName: accounts.displayName, group: GROUP_FIELDS })
    .from(accounts)
    .innerJoin(memberships, eq(memberships.userId, accounts.id))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(accounts.id, userId));
  return profile;
}

export function renameAccount(db: Db, userId: string, displayName: string): Promise<Profile> {
  return withGroupsLocked(db, async (tx) => {
    await tx.update(accounts).set({ displayName }).where(eq(accounts.id, userId));
    const profile = await readProfile(tx, userId);
    if (profile.group) await publish(tx, [toGroup(profile.group.id, { type: "member_renamed", userId, displayName })]);
    return profile;
  });
}
