import { metresBetween } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";

import { type Approach, type Course, placeAt } from "./course";

/** This near an end, along the course, the rider is at that end. */
const AT_END_M = 50;
/** How far a rider may wander from the start before setting off, and from the finish after arriving. */
const TRAILHEAD_M = 150;
const RUN_OFF_M = 75;
const SAME_PLACE_M = 25;

export function hasSetOff(alongM: number): boolean {
  return alongM > AT_END_M;
}

/** Whether a place is on the last stretch of the loop or of one of its laps. */
function leadsToStart(alongM: number, start: LatLon, course: Course): boolean {
  const { lengthM } = course;
  if (alongM < Math.min(TRAILHEAD_M, lengthM / 2)) return false;
  if (alongM > lengthM - TRAILHEAD_M) return metresBetween(start, placeAt(course, lengthM)) < lengthM / 4;
  for (let aheadM = 0; aheadM <= TRAILHEAD_M; aheadM += SAME_PLACE_M) {
    if (metresBetween(start, placeAt(course, alongM + aheadM)) < SAME_PLACE_M) return true;
  }
  return false;
}

/**
 * A loop's start and finish share one car park. Drops the approaches that would have a rider who is waiting there
 * finish it, or one who has just finished it start again.
 */
export function keepToOwnEnd(
  approaches: Approach[],
  doneM: number,
  rider: LatLon,
  offTrackM: number,
  course: Course,
): Approach[] {
  const { lengthM } = course;
  if (!hasSetOff(doneM)) {
    const start = placeAt(course, 0);
    if (metresBetween(rider, start) > offTrackM + TRAILHEAD_M) return approaches;
    return approaches.filter(({ alongM }) => !leadsToStart(alongM, start, course));
  }
  const finished =
    doneM > lengthM - AT_END_M && metresBetween(rider, placeAt(course, lengthM)) <= offTrackM + RUN_OFF_M;
  return finished ? approaches.filter(({ alongM }) => alongM > lengthM - TRAILHEAD_M) : approaches;
}
