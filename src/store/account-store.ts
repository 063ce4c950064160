import { z } from "zod";
import { create } from "zustand";

import { translator } from "@/i18n/translator";
import type { Profile } from "@/lib/api/group";
import { addFarewell, groupsLeftBy, isSigningOut, loadFarewells, nudgeFarewells } from "@/services/account/farewells";
import { secretValue } from "@/services/account/secret-value";
import { fetchProfile, patchDisplayName, verifySmsCode } from "@/services/backend/account.service";
import { setTokenHolder } from "@/services/backend/http";
import { notifier } from "@/services/notifier";

import { changeRider, readGroupOf, setGroup } from "./group-store";

const sessionSchema = z.object({
  token: z.string().min(1),
  userId: z.string(),
  /** Empty until the server has given it. */
  displayName: z.string(),
  phone: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

interface AccountState {
  session: Session | null;
  /** The keychain refused the last read, so the rider may well be signed in. */
  unreadable: boolean;
}

const stored = secretValue("session", sessionSchema.nullable());

export const useAccountStore = create<AccountState>(() => ({ session: null, unreadable: false }));

const currentSession = (): Session | null => useAccountStore.getState().session;

setTokenHolder({ token: () => currentSession()?.token, onRefused: endSession });

let loading: Promise<void> | null = null;

async function readAccount(): Promise<void> {
  await loadFarewells();
  const kept = await stored.load();
  const session = kept && !isSigningOut(kept.token) ? kept : null;
  const restoreGroup = session && (await readGroupOf(session));
  useAccountStore.setState({ session, unreadable: false });
  restoreGroup?.();
  nudgeFarewells();
}

/** Restores the session and its group, once, with no network. Never rejects: after a failure the next call tries again. */
export function loadAccount(): Promise<void> {
  loading ??= readAccount().catch(() => {
    loading = null;
    useAccountStore.setState({ unreadable: true });
  });
  return loading;
}

/** Registers, signs in or recovers. Rejects, changing nothing, when the code is refused or the token can't be kept. */
export async function signInWithCode(phone: string, code: string): Promise<void> {
  await loadAccount();
  const credentials = await verifySmsCode(phone, code);
  const left = groupsLeftBy(credentials.userId);
  // The code is used up by now, so a line that drops here must not cost the token.
  const profile = await fetchProfile(credentials.token).catch(() => null);
  const session = { ...credentials, phone, displayName: profile?.displayName ?? "" };
  await stored.save(session);
  loading = Promise.resolve();
  changeRider(session);
  useAccountStore.setState({ session, unreadable: false });
  if (profile?.group && !left.includes(profile.group.id)) setGroup(profile.group);
}

function takeName({ userId, displayName }: Profile): void {
  const before = currentSession();
  if (before?.userId !== userId || before.displayName === displayName) return;
  const session = { ...before, displayName };
  useAccountStore.setState({ session });
  // The server has the name, and gives it back.
  stored.save(session).catch(() => {});
}

export async function changeDisplayName(displayName: string): Promise<void> {
  takeName(await patchDisplayName(displayName));
}

/** Picks up a name that was changed on another phone. */
export async function refreshDisplayName(): Promise<void> {
  const asked = currentSession();
  if (!asked) return;
  const profile = await fetchProfile();
  if (currentSession() === asked) takeName(profile);
}

function forgetSession(): Promise<void> {
  useAccountStore.setState({ session: null });
  changeRider(null);
  return stored.save(null);
}

/** The rider's own sign-out. It takes effect at once, and the server is told when it can be reached. */
export async function signOutHere(): Promise<void> {
  const session = currentSession();
  if (session) await Promise.all([addFarewell({ kind: "signOut", token: session.token }), forgetSession()]);
}

/** The server no longer knows the token. Signs out, and tells the rider so. */
export function endSession(): void {
  if (!currentSession()) return;
  // A token that stays in the keychain is refused again at the next start.
  forgetSession().catch(() => {});
  notifier.notify(translator.t("backend.errors.signedOut"));
}
