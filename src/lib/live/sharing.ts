import { TRUSTED_AGE_MS } from "@/lib/api/socket";
import type { Fix } from "@/types/geo";

import type { SharedPosition } from "./roster";

/** Fixes come a second apart, give or take, so this picks the one that comes 5 s on. */
const SEND_AFTER_MS = 4500;

export interface Sent {
  fixAt: number;
  /** On the phone's clock. */
  at: number;
}

/** What to send now, if anything. `sent` is the last that went on this socket. */
export function positionDue(fix: Fix, sent: Sent | null, now: number, serverAheadMs: number): SharedPosition | null {
  if (sent && (fix.at === sent.fixAt || Math.abs(now - sent.at) < SEND_AFTER_MS)) return null;
  // Some phones stamp a fix by their own clock, which may be wrong, and some by the satellites', which the server's matches.
  const serverNow = now + serverAheadMs;
  const ageMs = Math.min(Math.abs(now - fix.at), Math.abs(serverNow - fix.at));
  return ageMs > TRUSTED_AGE_MS ? null : { lat: fix.lat, lon: fix.lon, at: serverNow - ageMs };
}
