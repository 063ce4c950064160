import { z } from "zod";

import { metresBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";

import { fixSchema } from "./fix-schema";

/** Anything worse came from a cell tower, not from satellites. */
const COARSE_M = 500;
const TOP_SPEED_MPS = 70;
const ACCELERATION_MPS2 = 5;
/** After this long a rider could be anywhere nearby, so the last fix no longer vouches for the next. */
const VOUCHES_FOR_MS = 60_000;

export const gateSchema = z.object({
  trusted: fixSchema.nullable(),
  /** The speed at `trusted`: as reported, else as measured. */
  paceMps: z.number(),
  /** A first fix or a jump, held until the next fix agrees with it. */
  suspect: fixSchema.nullable(),
});
export type Gate = z.infer<typeof gateSchema>;

export const OPEN_GATE: Gate = { trusted: null, paceMps: 0, suspect: null };

export function couldTravel(from: Fix, to: Fix, speedMps = TOP_SPEED_MPS): boolean {
  const errorM = 10 + 2 * (from.accuracyM + to.accuracyM);
  return metresBetween(from, to) <= (speedMps * (to.at - from.at)) / 1000 + errorM;
}

function followsOn({ trusted, paceMps }: Gate, fix: Fix): boolean {
  if (!trusted || fix.at - trusted.at > VOUCHES_FOR_MS) return false;
  const speedMps = Math.max(paceMps, fix.speedMps ?? 0) + (ACCELERATION_MPS2 * (fix.at - trusted.at)) / 1000;
  return couldTravel(trusted, fix, Math.min(speedMps, TOP_SPEED_MPS));
}

function trust(fix: Fix, previous: Fix): Gate {
  const paceMps = fix.speedMps ?? (1000 * metresBetween(previous, fix)) / (fix.at - previous.at);
  return { trusted: fix, paceMps, suspect: null };
}

/** The newest position heard, whether or not it has been confirmed. */
export function newestFix({ suspect, trusted }: Gate): Fix | null {
  return suspect ?? trusted;
}

/** False for a repeat, a fix out of order, a cell-tower fix and one that holds no position. */
export function isNewFix({ trusted, suspect }: Gate, fix: Fix): boolean {
  const placed = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // A held fix stamped far in the future must not make all that follow look old.
  const behindSuspect = suspect !== null && fix.at <= suspect.at && suspect.at - fix.at <= VOUCHES_FOR_MS;
  return placed && fix.accuracyM > 0 && fix.accuracyM <= COARSE_M && fix.at > (trusted?.at ?? 0) && !behindSuspect;
}

/** Lets a new fix through, or holds it. A held fix comes through with the next one if they agree, and else never. */
export function passGate(gate: Gate, fix: Fix): { gate: Gate; fixes: Fix[] } {
  const { trusted, suspect } = gate;
  if (trusted && followsOn(gate, fix)) return { gate: trust(fix, trusted), fixes: [fix] };
  if (suspect && Math.abs(fix.at - suspect.at) <= VOUCHES_FOR_MS && couldTravel(suspect, fix)) {
    return { gate: trust(fix, suspect), fixes: [suspect, fix] };
  }
  return { gate: { ...gate, suspect: fix }, fixes: [] };
}
