import { z } from "zod";
import { create } from "zustand";

import { translator } from "@/i18n/translator";
import type { Credentials } from "@/lib/api/account";
import { type Group, groupSchema } from "@/lib/api/group";
import { addFarewell, groupsLeftBy, sendFarewells } from "@/services/account/farewells";
import { fetchProfile } from "@/services/backend/account.service";
import { deleteGroup } from "@/services/backend/group.service";
import { notifier } from "@/services/notifier";
import { storedValue } from "@/services/storage/stored-value";

const seatSchema = z.object({
  group: groupSchema.nullable(),
  /** The group that the rider lost by someone else's doing, until they enter another. */
  lost: z.object({ name: z.string(), why: z.enum(["removed", "closed", "unknown"]) }).nullable(),
});
type Seat = z.infer<typeof seatSchema>;

const NO_SEAT: Seat = { group: null, lost: null };

const stored = storedValue("group", seatSchema.extend({ userId: z.string() }).nullable());

export const useGroupStore = create<Seat>(() => NO_SEAT);

let rider: Credentials | null = null;
/** Counts changes, so that a reply that one of them has overtaken is dropped. */
let revision = 0;
let closing = false;

function keep(seat: Seat): void {
  revision++;
  useGroupStore.setState(seat);
  // This is only a copy for use offline: the server gives the group back.
  stored.save(rider && { ...seat, userId: rider.userId }).catch(() => {});
}

/** For the account store. Reads the rider's stored group, and gives the call that puts it in place. */
export async function readGroupOf(credentials: Credentials): Promise<() => void> {
  const kept = await stored.load().catch(() => null);
  const { userId } = credentials;
  const holds = kept?.userId === userId && !(kept.group && groupsLeftBy(userId).includes(kept.group.id));
  return () => {
    rider = credentials;
    useGroupStore.setState(holds ? { group: kept.group, lost: kept.lost } : NO_SEAT);
  };
}

/** For the account store, on signing in and out. */
export function changeRider(credentials: Credentials | null): void {
  rider = credentials;
  keep(NO_SEAT);
}

/**
 * Takes the server's word on the rider's group. Null tells the rider that they have lost it, so callers show no toast
 * of their own: they give `why` when they know. A group that the rider has left on this phone does not come back.
 */
export function setGroup(group: Group | null, why: "removed" | "closed" | "unknown" = "unknown"): void {
  const before = useGroupStore.getState().group;
  if (!rider || (group && groupsLeftBy(rider.userId).includes(group.id))) return;
  if (group) {
    if (JSON.stringify(group) !== JSON.stringify(before)) keep({ group, lost: null });
  } else if (before) {
    keep(closing ? NO_SEAT : { group: null, lost: { name: before.name, why } });
    if (!closing) notifier.notify(translator.t(`group.lost.${why}`, { name: before.name }));
  }
}

/** Asks the server which group the rider is in. Rejects, changing nothing, when it does not say. */
export async function refreshGroup(): Promise<void> {
  if (!rider) return;
  const asked = { revision, left: groupsLeftBy(rider.userId) };
  const { group } = await fetchProfile();
  if (asked.revision === revision && !(group && asked.left.includes(group.id))) setGroup(group);
}

/** `enter` is the call that creates or joins. Rejects, changing nothing, when it fails. */
export async function enterGroup(enter: () => Promise<Group>): Promise<void> {
  const entering = rider;
  // A leave that arrived later would undo a return to the same group.
  await sendFarewells();
  const group = await enter();
  if (rider === entering) setGroup(group);
}

/** Takes effect at once. The server is told when it can be reached. */
export async function leaveGroup(): Promise<void> {
  const { group } = useGroupStore.getState();
  if (!rider || !group) return;
  const noted = addFarewell({ kind: "leave", token: rider.token, userId: rider.userId, groupId: group.id });
  keep(NO_SEAT);
  await noted;
}

/** Rejects, changing nothing, when the server does not close it. */
export async function closeGroup(groupId: string): Promise<void> {
  // The socket may bring the news before the reply does, and the owner needs no telling.
  closing = true;
  try {
    await deleteGroup(groupId);
    if (useGroupStore.getState().group?.id === groupId) setGroup(null);
  } finally {
    closing = false;
  }
}
