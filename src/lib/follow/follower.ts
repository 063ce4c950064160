import { z } from "zod";

import { metresBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";
import type { FollowProgress } from "@/types/ride";

import { approachesTo, type Course, placeAt } from "./course";
import { guessSchema, nextGuesses, type Travel } from "./guesses";
import { spotOf } from "./legs";
import { hasSetOff, keepToOwnEnd } from "./loop-ends";
import { nearestOn } from "./nearest";

export const followStateSchema = z.object({
  /** Best first. Empty until the rider joins the course. */
  guesses: z.array(guessSchema),
  /** Where the guesses were made, and when the rider was last there. */
  anchor: z.object({ lat: z.number(), lon: z.number(), at: z.number(), speedMps: z.number() }).nullable(),
});
export type FollowState = z.infer<typeof followStateSchema>;

export const START_FOLLOWING: FollowState = { guesses: [], anchor: null };

const POOREST_ACCURACY_M = 100;
/** Further off than this, the nearest place is shown but not remembered: the rider may rejoin anywhere. */
const ON_COURSE_M = 60;
/** How much further than the nearest leg the rider's own leg may be. */
const SPARE_REACH_M = 25;
const APPROACHES_EACH_WAY = 4;
/** A shorter move may be drift, which must not pile up as evidence while the rider stands. */
const LEAST_MOVE_M = 8;
const SAME_STOP_M = 50;
const LONG_SILENCE_SEC = 30;
/** Below this a phone's heading is noise. */
const HEADING_SPEED_MPS = 1.5;

function travelSince({ anchor }: FollowState, fix: Fix): Travel {
  const leastM = anchor ? metresBetween(anchor, fix) : 0;
  const seconds = anchor ? (fix.at - anchor.at) / 1000 : 0;
  // Found again in the same place, the rider has far more likely stood there than ridden a lap unseen.
  const stood = leastM < SAME_STOP_M + fix.accuracyM && seconds > LONG_SILENCE_SEC;
  const bySpeedM = stood ? 0 : Math.max(anchor?.speedMps ?? 0, fix.speedMps ?? 0) * seconds;
  return {
    leastM,
    mostM: Math.max(leastM, bySpeedM),
    headingDeg: (fix.speedMps ?? 0) >= HEADING_SPEED_MPS ? fix.headingDeg : null,
    accuracyM: fix.accuracyM,
  };
}

/** Where the rider is on the course. `progress` is null for a fix too poor to tell. */
export function stepFollow(
  state: FollowState,
  fix: Fix,
  course: Course,
): { state: FollowState; progress: FollowProgress | null } {
  if (fix.accuracyM > POOREST_ACCURACY_M) return { state, progress: null };
  const spot = spotOf(fix);
  const nearest = nearestOn(course.legs, course.byPlace, spot);
  const onCourse = nearest.awayM <= ON_COURSE_M;
  const lastM = state.guesses[0]?.alongM ?? 0;
  const reachM = SPARE_REACH_M + fix.accuracyM;
  const around = onCourse
    ? approachesTo(course, spot, nearest.awayM + reachM, lastM, APPROACHES_EACH_WAY)
    : approachesTo(course, spotOf(placeAt(course, nearest.alongM)), SPARE_REACH_M, lastM, APPROACHES_EACH_WAY);

  const { anchor } = state;
  const travel = travelSince(state, fix);
  const approaches = keepToOwnEnd(around, lastM, fix, nearest.awayM, course);
  const guesses = nextGuesses(state.guesses, approaches, travel, course);
  const { alongM: doneM, backwards } = guesses[0] ?? { alongM: lastM, backwards: false };
  const progress = {
    doneM,
    leftM: Math.max(0, course.lengthM - doneM),
    offTrackM: nearest.awayM,
    onLine: placeAt(course, doneM),
    backwards,
  };

  if (!onCourse || guesses.length === 0) return { state, progress };
  if (anchor && travel.leastM < Math.max(LEAST_MOVE_M, fix.accuracyM)) {
    // Time spent here is no time in which to have ridden on.
    return { state: { ...state, anchor: { ...anchor, at: fix.at } }, progress };
  }
  const speedMps = fix.speedMps ?? (anchor ? (1000 * travel.leastM) / Math.max(1000, fix.at - anchor.at) : 0);
  return { state: { guesses, anchor: { lat: fix.lat, lon: fix.lon, at: fix.at, speedMps } }, progress };
}

/** The same place on the same leg, for the course built the other way round. The rider may face either way. */
export function reverseFollow({ guesses: [best], anchor }: FollowState, lengthM: number): FollowState {
  // Reversing a loop at its trailhead starts it the other way, and does not finish it.
  if (!best || !hasSetOff(best.alongM)) return START_FOLLOWING;
  return { anchor, guesses: [false, true].map((backwards) => ({ alongM: lengthM - best.alongM, backwards, cost: 0 })) };
}
