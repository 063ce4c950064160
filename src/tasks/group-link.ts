import { translator } from "@/i18n/translator";
import { sendFarewells } from "@/services/account/farewells";
import { SERVER_URL } from "@/services/backend/address";
import { notifier } from "@/services/notifier";
import { loadAccount, useAccountStore } from "@/store/account-store";
import { useGroupStore } from "@/store/group-store";
import { loadLiveChoices, shareAs, useLiveStore } from "@/store/live-store";

import { GroupChannel, type Membership } from "./group-channel";

const CATCH_UP_EVERY_MS = 10_000;

let channel: GroupChannel | null = null;
let caughtUpAt = 0;
let catchingUp = false;

export function currentMembership(): Membership | null {
  const { session } = useAccountStore.getState();
  const { group } = useGroupStore.getState();
  return session && group && { token: session.token, userId: session.userId, groupId: group.id };
}

/** Takes effect at once, offline too. It holds for the present group only. */
export function setSharing(on: boolean): void {
  const membership = on ? currentMembership() : null;
  shareAs(membership && { userId: membership.userId, groupId: membership.groupId }).catch((error: Error) =>
    notifier.notify(translator.t("live.sharing.notStored"), error.message),
  );
  channel?.tellSharing();
}

function keepUp(): void {
  // The rider may well be signed in, so their choice to share stands.
  if (useAccountStore.getState().unreadable) return;
  const membership = currentMembership();
  if (membership?.token !== channel?.membership.token || membership?.groupId !== channel?.membership.groupId) {
    channel?.close();
    channel = null;
  }
  const { sharedAs } = useLiveStore.getState();
  if (sharedAs && (sharedAs.userId !== membership?.userId || sharedAs.groupId !== membership.groupId))
    setSharing(false);
  if (membership && SERVER_URL) channel ??= new GroupChannel(SERVER_URL, membership);
}

/** Keeps a socket open while the rider is signed in and in a group. Call it once. It needs no screen. */
export async function followGroup(): Promise<void> {
  await Promise.all([loadAccount(), loadLiveChoices()]);
  // A session and its group are set one after the other, and must be judged together.
  const afterBoth = (): void => void Promise.resolve().then(keepUp);
  useAccountStore.subscribe(afterBoth);
  useGroupStore.subscribe(afterBoth);
  keepUp();
}

/** Reads a keychain that refused, and tells the server of a leave or a sign-out, where no timer runs to do it. */
async function catchUp(): Promise<void> {
  if (catchingUp || Math.abs(Date.now() - caughtUpAt) < CATCH_UP_EVERY_MS) return;
  catchingUp = true;
  await Promise.allSettled([loadAccount(), sendFarewells()]);
  [catchingUp, caughtUpAt] = [false, Date.now()];
}

/** Run after each delivery of fixes. It is async so that nothing that it throws can reach the location task. */
export async function tellGroup(): Promise<void> {
  channel?.tick();
  await catchUp();
}
