import { sosMessage } from "@/lib/sos/message";
import { likeliestFix } from "@/lib/sos/position";
import { locationSource } from "@/services/location/source";
import { composeText, type TextOutcome } from "@/services/telephony";
import { useSosStore } from "@/store/sos-store";
import type { Fix } from "@/types/geo";

import { liveRide } from "./live-ride";

export interface SosPosition {
  fix: Fix | null;
  /** When it was read. */
  now: number;
}

/** The real ride's position, never a preview's. */
export async function readSosPosition(): Promise<SosPosition> {
  const [{ session }, lastKnown] = await Promise.all([liveRide(), locationSource.lastKnown()]);
  const now = Date.now();
  return { fix: likeliestFix(session.state.gate, lastKnown, now), now };
}

export async function textSos(): Promise<TextOutcome> {
  const { fix, now } = await readSosPosition();
  const phones = useSosStore.getState().contacts.map(({ phone }) => phone);
  return composeText(phones, sosMessage(fix, now));
}
