import { randomInt } from "node:crypto";
import { eq, sql } from "drizzle-orm";

import { type Group, JOIN_CODE_LENGTH } from "@/lib/api/group";

import { ApiError } from "../api-error";
import type { Db } from "../database/database";
import { accounts, groups, memberships } from "../database/tables";
import { publish, toGroup } from "../live/notices";
import { currentGroup, GROUP_FIELDS, membersOf, requireMember, reseat, withGroupsLocked } from "./roster";

/** Without the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V. That leaves 113 million codes. */
const CODE_ALPHABET = "ACDEFGHJKMNPRTWXY34679";
const MAX_MEMBERS = 100;
const NO_GROUP = { groupId: null, joinedAt: null };

async function unusedCode(tx: Db): Promise<string> {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
  return (await tx.$count(groups, eq(groups.code, code))) === 0 ? code : unusedCode(tx);
}

function requireOwner(group: Group, userId: string): void {
  if (group.ownerId !== userId) throw new ApiError(403, "notOwner", "Only the group's owner can do that.");
}

async function amend(tx: Db, groupId: string, change: Partial<Group>): Promise<void> {
  const [group] = await tx.update(groups).set(change).where(eq(groups.id, groupId)).returning(GROUP_FIELDS);
  await publish(tx, [toGroup(groupId, { type: "group_changed", group })]);
}

async function enter(tx: Db, groupId: string, userId: string): Promise<void> {
  const [{ displayName }] = await tx.select().from(accounts).where(eq(accounts.id, userId));
  const seats = await reseat(tx, eq(memberships.userId, userId), { groupId, joinedAt: sql`clock_timestamp()` });
  await publish(tx, [...seats, toGroup(groupId, { type: "member_joined", userId, displayName })]);
}

/** The leaver hears `member_left` and nothing after it. */
async function depart(tx: Db, group: Group, userId: string, removed: boolean): Promise<void> {
  const seats = await reseat(tx, eq(memberships.userId, userId), NO_GROUP);
  await publish(tx, [toGroup(group.id, { type: "member_left", userId, removed }), ...seats]);
  const [eldest] = await membersOf(tx, group.id);
  if (!eldest) await tx.delete(groups).where(eq(groups.id, group.id));
  else if (removed) await amend(tx, group.id, { code: await unusedCode(tx) });
  else if (group.ownerId === userId) await amend(tx, group.id, { ownerId: eldest.userId });
}

async function leaveAnyGroup(tx: Db, userId: string): Promise<void> {
  const group = await currentGroup(tx, userId);
  if (group) await depart(tx, group, userId, false);
}

export function foundGroup(db: Db, userId: string, name: string): Promise<Group> {
  return withGroupsLocked(db, async (tx) => {
    await leaveAnyGroup(tx, userId);
    const code = await unusedCode(tx);
    const [group] = await tx.insert(groups).values({ name, code, ownerId: userId }).returning(GROUP_FIELDS);
    await enter(tx, group.id, userId);
    return group;
  });
}

export function joinByCode(db: Db, userId: string, code: string): Promise<Group> {
  return withGroupsLocked(db, async (tx) => {
    const [group] = await tx.select(GROUP_FIELDS).from(groups).where(eq(groups.code, code));
    if (!group) throw new ApiError(404, "noSuchGroup", "No group has that code.");
    const members = await membersOf(tx, group.id);
    if (members.some((member) => member.userId === userId)) return group;
    if (members.length >= MAX_MEMBERS) throw new ApiError(409, "groupFull", `A group holds ${MAX_MEMBERS} members.`);
    await leaveAnyGroup(tx, userId);
    await enter(tx, group.id, userId);
    return group;
  });
}

/** Callers who name themselves leave. */
export function removeMember(db: Db, callerId: string, groupId: string, userId: string): Promise<void> {
  return withGroupsLocked(db, async (tx) => {
    const group = await requireMember(tx, callerId, groupId);
    const removed = userId !== callerId;
    if (removed) requireOwner(group, callerId);
    if ((await currentGroup(tx, userId))?.id !== groupId) {
      throw new ApiError(404, "noSuchMember", "They are not in this group.");
    }
    await depart(tx, group, userId, removed);
  });
}

export function closeGroup(db: Db, callerId: string, groupId: string): Promise<void> {
  return withGroupsLocked(db, async (tx) => {
    requireOwner(await requireMember(tx, callerId, groupId), callerId);
    const seats = await reseat(tx, eq(memberships.groupId, groupId), NO_GROUP);
    await tx.delete(groups).where(eq(groups.id, groupId));
    await publish(tx, [toGroup(groupId, { type: "group_closed", groupId }), ...seats]);
  });
}
