import { headingBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";

import { type Course, placeAt } from "./course";

const SPEED_MPS = 40 / 3.6;
const ACCURACY_M = 5;
const HEADING_BASE_M = 2;

/** The fix of a made-up ride along the course at 40 km/h. The last one is at the very end; after it comes null. */
export function previewFix(course: Course, second: number, startAt: number): Fix | null {
  if ((second - 1) * SPEED_MPS >= course.lengthM) return null;
  const atM = Math.min(second * SPEED_MPS, course.lengthM);
  return {
    ...placeAt(course, atM),
    at: startAt + 1000 * second,
    accuracyM: ACCURACY_M,
    speedMps: SPEED_MPS,
    headingDeg: headingBetween(placeAt(course, atM - HEADING_BASE_M), placeAt(course, atM + HEADING_BASE_M)),
    altM: null,
  };
}
