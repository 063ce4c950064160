import type { Waypoint } from "@/types/library";

type Alert = Pick<Waypoint, "category" | "alertOn" | "alertRadiusM">;

const SPEED_MPS = 80 / 3.6;
/** Up to a second until the next fix, then the tone, the first word and the rider's reaction. */
const HEARING_SEC = 4;
const BRAKING_ON_DIRT_MPS2 = 4;

/** What it takes to hear an alert and stop from 80 km/h on dirt, rounded up to 10 m. */
export const STOPPING_RADIUS_M =
  10 * Math.ceil((SPEED_MPS * HEARING_SEC + SPEED_MPS ** 2 / (2 * BRAKING_ON_DIRT_MPS2)) / 10);

export function tooSmallToStop({ category, alertOn, alertRadiusM }: Alert): boolean {
  return alertOn && (category === "danger" || category === "washout") && alertRadiusM < STOPPING_RADIUS_M;
}

export function widenToStop<Hazard extends Alert>(waypoint: Hazard): Hazard {
  return tooSmallToStop(waypoint) ? { ...waypoint, alertRadiusM: STOPPING_RADIUS_M } : waypoint;
}
