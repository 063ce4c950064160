import type { Fix } from "@/types/geo";
import type { SignalQuality } from "@/types/ride";

import type { ArmedWaypoints } from "./armed-waypoints";
import { ALWAYS_GOOD_M, mayWarn } from "./proximity";

const LOST_AFTER_MS = 20_000;
const WEAK_AFTER_MS = 10_000;
const BACK_AFTER_MS = 3000;
/** Trouble that comes and goes is told at most this often. */
const QUIET_MS = 60_000;
const NEARBY_M = 500;

export interface Signal {
  quality: SignalQuality;
  /** False until a fix comes: a position stored before location last stopped is not where the rider is. */
  located: boolean;
  /** When a usable fix last reached us, or when we began to listen, on the phone's clock. */
  heardAt: number | null;
  /** Whether the latest fixes are too poor for a hazard nearby, and since when. */
  run: { poor: boolean; since: number } | null;
  /** What the rider last heard about it. */
  told: "good" | "weak" | "lost";
  troubleToldAt: number;
}

export const NO_SIGNAL_YET: Signal = {
  quality: "searching",
  located: false,
  heardAt: null,
  run: null,
  told: "good",
  troubleToldAt: -Infinity,
};

function isTooPoor(fix: Fix, armed: ArmedWaypoints): boolean {
  if (fix.accuracyM <= ALWAYS_GOOD_M) return false;
  return armed.around(fix, fix.accuracyM + NEARBY_M).some((waypoint) => !mayWarn(fix, waypoint));
}

export function hearFix(signal: Signal, fix: Fix, armed: ArmedWaypoints, now: number): Signal {
  const poor = isTooPoor(fix, armed);
  const run = signal.run?.poor === poor ? signal.run : { poor, since: fix.at };
  const settled = fix.at - run.since >= (poor ? WEAK_AFTER_MS : BACK_AFTER_MS);
  const unsettled = signal.quality === "searching" ? "good" : signal.quality;
  return { ...signal, located: true, heardAt: now, run, quality: settled ? (poor ? "weak" : "good") : unsettled };
}

export function noticeSilence(signal: Signal, now: number): Signal {
  if (signal.heardAt === null) return { ...signal, heardAt: now };
  if (now - signal.heardAt < LOST_AFTER_MS || (signal.quality === "lost" && !signal.run)) return signal;
  return { ...signal, quality: "lost", run: null };
}

/** What the rider has yet to hear. Trouble held back by the quiet time is told when that ends, if it lasts. */
export function tellSignal(signal: Signal, now: number): { signal: Signal; news: Signal["told"] | null } {
  const { quality, told, troubleToldAt } = signal;
  if (quality === "searching" || quality === told) return { signal, news: null };
  if (quality === "good") return { signal: { ...signal, told: quality }, news: quality };
  if (now - troubleToldAt < QUIET_MS) return { signal, news: null };
  return { signal: { ...signal, told: quality, troubleToldAt: now }, news: quality };
}
