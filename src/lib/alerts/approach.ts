import { z } from "zod";

import { REARM_FACTOR } from "@/constants/alerts";
import type { Course } from "@/lib/follow/course";
import { metresBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";
import type { Waypoint } from "@/types/library";
import type { FollowProgress } from "@/types/ride";

import type { ArmedWaypoints } from "./armed-waypoints";
import { passesOf } from "./on-course";

/** An alert is still heard and shown this long after it fired, even if the waypoint is already behind. */
const FRESH_MS = 5000;
const PASSED_M = 30;
/** Further along than this many radii, the track leaves and comes back later, and the straight line says more. */
const LONGEST_DETOUR = 15;

/** A waypoint whose alert has fired and that the rider has not yet passed. */
export const approachSchema = z.object({
  id: z.string(),
  firedAt: z.number(),
  /** Along the followed track while it is ahead on it, else in a straight line. */
  distanceM: z.number(),
  closestM: z.number(),
  /** Where the followed track meets it, if it was ahead on that track when it fired. */
  alongM: z.number().nullable(),
});
export type Approach = z.infer<typeof approachSchema>;

export interface OnTrack {
  course: Course;
  progress: FollowProgress;
}

function aheadM(alongM: number, { doneM, backwards }: FollowProgress): number {
  return backwards ? doneM - alongM : alongM - doneM;
}

export function beginApproach(waypoint: Waypoint, fix: Fix, onTrack: OnTrack | null): Approach {
  const straightM = metresBetween(fix, waypoint);
  const approach = { id: waypoint.id, firedAt: fix.at, distanceM: straightM, closestM: straightM, alongM: null };
  if (!onTrack) return approach;

  const { course, progress } = onTrack;
  const toCome = passesOf(waypoint, course).filter((alongM) => aheadM(alongM, progress) > -PASSED_M);
  const alongM = toCome.at(progress.backwards ? -1 : 0);
  if (alongM === undefined || aheadM(alongM, progress) > LONGEST_DETOUR * waypoint.alertRadiusM) return approach;
  return { ...approach, alongM, distanceM: Math.max(straightM, aheadM(alongM, progress)) };
}

/** Brings each approach's distance up to date, and drops those that the rider has passed or left. */
export function stepApproaches(
  approaches: Approach[],
  fix: Fix,
  armed: ArmedWaypoints,
  onTrack: OnTrack | null,
): Approach[] {
  return approaches.flatMap((approach) => {
    const waypoint = armed.byId.get(approach.id);
    if (!waypoint) return [];
    const straightM = metresBetween(fix, waypoint);
    const trackM = onTrack && approach.alongM !== null ? aheadM(approach.alongM, onTrack.progress) : null;
    // Switchbacks lead away from a hazard on the way to it, so the track decides where it can.
    const passed = trackM === null ? straightM > approach.closestM + PASSED_M + fix.accuracyM : trackM < -PASSED_M;
    const left = straightM > REARM_FACTOR * waypoint.alertRadiusM;
    if ((passed || left) && fix.at - approach.firedAt > FRESH_MS) return [];
    const closestM = Math.min(approach.closestM, straightM + fix.accuracyM);
    return [{ ...approach, closestM, distanceM: Math.max(straightM, trackM ?? 0) }];
  });
}

/** False when the fixes are so late that, at the rider's last pace, the waypoint is by now well behind. */
export function mayStillBeAhead(approach: Approach, lastFixAt: number, paceMps: number, now: number): boolean {
  const unseenM = (paceMps * (now - lastFixAt)) / 1000;
  return now - approach.firedAt <= FRESH_MS || unseenM <= approach.distanceM + PASSED_M;
}
