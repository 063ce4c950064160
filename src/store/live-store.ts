import { z } from "zod";
import { create } from "zustand";

import { translator } from "@/i18n/translator";
import type { Roster } from "@/lib/live/roster";
import { loadSharer, saveSharer, type Sharer } from "@/services/live/sharing-choice";
import { storedValue } from "@/services/storage/stored-value";

interface LiveState {
  link: "off" | "connecting" | "open";
  /** Empty until the server has been reached. It changes with every position, so read it in small components. */
  members: Roster;
  /** Add it to the phone's clock to get the server's. */
  serverAheadMs: number;
  sharing: boolean;
  /** Whose choice `sharing` was, and for which group. */
  sharedAs: Sharer | null;
  muted: boolean;
  /** The member whose clip is playing. */
  talkerId: string | null;
  microphone: "idle" | "opening" | "listening";
  clipsSending: number;
}

const storedMuted = storedValue("talk-muted", z.boolean());

export const useLiveStore = create<LiveState>(() => ({
  link: "off",
  members: {},
  serverAheadMs: 0,
  sharing: false,
  sharedAs: null,
  muted: false,
  talkerId: null,
  microphone: "idle",
  clipsSending: 0,
}));

let loading: Promise<void> | undefined;

/** Reads storage once, and never rejects. What can't be read is off. */
export function loadLiveChoices(): Promise<void> {
  return (loading ??= Promise.all([loadSharer(), storedMuted.load().catch(() => null)]).then(([sharedAs, muted]) =>
    useLiveStore.setState({ sharedAs, sharing: sharedAs !== null, muted: muted ?? false }),
  ));
}

/** Takes effect at once. Rejects when it can't be stored for the next start. */
export function shareAs(sharedAs: Sharer | null): Promise<void> {
  useLiveStore.setState({ sharedAs, sharing: sharedAs !== null });
  return saveSharer(sharedAs);
}

/** Takes effect at once. Rejects when it can't be stored for the next start. */
export function setMuted(muted: boolean): Promise<void> {
  useLiveStore.setState({ muted });
  return storedMuted.save(muted);
}

/** A clip can arrive before the member list does. */
export function nameOfMember({ members }: LiveState, userId: string): string {
  return members[userId]?.displayName ?? translator.t("live.talk.someone");
}
