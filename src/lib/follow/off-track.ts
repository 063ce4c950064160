import { z } from "zod";

import type { Fix } from "@/types/geo";

export const offTrackStateSchema = z.object({
  /** The alert has sounded and the rider is not back yet. */
  alerted: z.boolean(),
  /** For how long the fixes have disagreed with `alerted`. */
  heldMs: z.number(),
  /** When the last of those fixes came. Null when there are none. */
  heldAt: z.number().nullable(),
});
export type OffTrackState = z.infer<typeof offTrackStateSchema>;

export const ON_TRACK: OffTrackState = { alerted: false, heldMs: 0, heldAt: null };

const LEAVE_MS = 10_000;
const RETURN_MS = 2000;
/** The most time that one fix can vouch for. After a dropout it vouches only for its own second. */
const LONGEST_STEP_MS = 5000;
const DROPOUT_MS = 15_000;
/** Back means well inside the threshold, so that riding along its edge does not chatter. */
const RETURN_SHARE = 0.7;
const GOOD_ACCURACY_M = 15;

/** Says once that the rider has been beyond the threshold for 10 s of fixes, and once that they are back. */
export function stepOffTrack(
  state: OffTrackState,
  fix: Fix,
  offTrackM: number,
  thresholdM: number,
): { state: OffTrackState; event: "left" | "returned" | null } {
  const { alerted } = state;
  // A poor fix proves nothing while its error reaches both sides of the threshold.
  const tooPoor =
    fix.accuracyM > Math.max(thresholdM / 2, GOOD_ACCURACY_M) && Math.abs(offTrackM - thresholdM) < fix.accuracyM;
  if (tooPoor) return { state: state.heldAt === null ? state : { ...state, heldAt: fix.at }, event: null };

  const disagrees = alerted ? offTrackM <= RETURN_SHARE * thresholdM : offTrackM > thresholdM;
  if (!disagrees) return { state: state.heldAt === null ? state : { ...ON_TRACK, alerted }, event: null };

  const stepMs = fix.at - (state.heldAt ?? fix.at);
  const heldMs = state.heldMs + (stepMs > DROPOUT_MS ? 1000 : Math.min(LONGEST_STEP_MS, stepMs));
  if (heldMs < (alerted ? RETURN_MS : LEAVE_MS)) return { state: { alerted, heldMs, heldAt: fix.at }, event: null };
  return { state: { ...ON_TRACK, alerted: !alerted }, event: alerted ? "returned" : "left" };
}
