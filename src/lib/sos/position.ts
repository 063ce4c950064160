import type { Gate } from "@/lib/ride/gate";
import type { Fix } from "@/types/geo";

/** While confirmed fixes are this fresh, anything newer is a jump that the next fix has yet to bear out. */
const CONFIRMED_FOR_MS = 2000;
const CURRENT_FOR_MS = 15_000;
/** Weighs a fix's age against its accuracy. */
const DRIFT_MPS = 10;
const AGE_UNITS = [
  ["d", 86_400_000],
  ["h", 3_600_000],
  ["min", 60_000],
] as const;

export interface FixAge {
  value: number;
  unit: "sec" | "min" | "h" | "d";
}

/** The position likeliest to be near the rider now. However coarse or old, it is better than none. */
export function likeliestFix({ trusted, suspect }: Gate, lastKnown: Fix | null, now: number): Fix | null {
  const ageMs = (fix: Fix): number => Math.abs(now - fix.at);
  if (trusted && ageMs(trusted) <= CONFIRMED_FOR_MS) return trusted;
  const doubtM = (fix: Fix): number => fix.accuracyM + (DRIFT_MPS * ageMs(fix)) / 1000;
  const known = [trusted, suspect, lastKnown].filter((fix) => fix !== null);
  return known.sort((a, b) => doubtM(a) - doubtM(b))[0] ?? null;
}

/** Null while the fix is current. */
export function staleAge({ at }: Fix, now: number): FixAge | null {
  const ageMs = now - at;
  if (ageMs <= CURRENT_FOR_MS) return null;
  const [unit, unitMs] = AGE_UNITS.find(([, ms]) => ageMs >= 2 * ms) ?? ["sec", 1000];
  return { value: Math.round(ageMs / unitMs), unit };
}
