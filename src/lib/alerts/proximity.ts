import { z } from "zod";

import { REARM_FACTOR } from "@/constants/alerts";
import { metresBetween, metresToLeg } from "@/lib/geo/sphere";
import { fixSchema } from "@/lib/ride/fix-schema";
import { couldTravel } from "@/lib/ride/gate";
import type { Fix } from "@/types/geo";
import type { Waypoint } from "@/types/library";

import type { ArmedWaypoints } from "./armed-waypoints";

/** A fix this good may warn of any waypoint, however small its radius. */
export const ALWAYS_GOOD_M = 30;
/** Across a longer gap the rider may have gone round, so no path is drawn. The half second allows for jitter. */
const LONGEST_PATH_MS = 5500;
const MOVING_MPS = 1;

export const proximitySchema = z.object({
  /** Waypoints that have fired and not re-armed, each with the place where it stood then. */
  fired: z.array(z.object({ id: z.string(), lat: z.number(), lon: z.number() })),
  /** The fixes that a path may start from, newest first. */
  recent: z.array(fixSchema),
});
export type Proximity = z.infer<typeof proximitySchema>;
type Fired = Proximity["fired"][number];

export const NOTHING_FIRED: Proximity = { fired: [], recent: [] };

export function mayWarn(fix: Fix, { alertRadiusM }: Waypoint): boolean {
  return fix.accuracyM <= Math.max(alertRadiusM, ALWAYS_GOOD_M);
}

function enters(waypoint: Waypoint, fix: Fix, recent: Fix[]): boolean {
  if (!mayWarn(fix, waypoint)) return false;
  if (metresBetween(fix, waypoint) <= waypoint.alertRadiusM) return true;
  const from = recent.find((earlier) => mayWarn(earlier, waypoint));
  // A path that starts inside is the way out of an entry that has had its alert.
  if (!from || metresBetween(from, waypoint) <= waypoint.alertRadiusM) return false;
  return metresToLeg(waypoint, from, fix) <= waypoint.alertRadiusM;
}

function rearms(fired: Fired, waypoint: Waypoint | undefined, fix: Fix): boolean {
  if (!waypoint) return true;
  // Accuracy is only a 68% bound. A parked phone gets hundreds of tries at beating it, so it is allowed twice as much.
  const doubtM = ((fix.speedMps ?? 0) > MOVING_MPS ? 1 : 2) * fix.accuracyM;
  // Moved away from the rider, it is a new place that they have yet to enter.
  const moved = fired.lat !== waypoint.lat || fired.lon !== waypoint.lon;
  return metresBetween(fix, waypoint) - doubtM > (moved ? 1 : REARM_FACTOR) * waypoint.alertRadiusM;
}

/** Counts the waypoints as fired, so that they stay silent until the rider has left and come back. */
export function markFired(state: Proximity, waypoints: Waypoint[]): Proximity {
  return { ...state, fired: [...state.fired, ...waypoints.map(({ id, lat, lon }) => ({ id, lat, lon }))] };
}

/** The alert rule: once on entering the radius, and again only after being surely beyond 1.5 times it. */
export function stepProximity(
  state: Proximity,
  fix: Fix,
  armed: ArmedWaypoints,
): { state: Proximity; entered: Waypoint[] } {
  const recent = state.recent.filter((earlier) => fix.at - earlier.at <= LONGEST_PATH_MS);
  if (recent.length > 0 && !couldTravel(recent[0], fix)) recent.length = 0;

  const pathM = recent.reduce((longest, earlier) => Math.max(longest, metresBetween(earlier, fix)), 0);
  const silent = new Set(state.fired.map(({ id }) => id));
  const entered = armed.around(fix, pathM).filter((near) => !silent.has(near.id) && enters(near, fix, recent));

  const fired = state.fired.filter((entry) => !rearms(entry, armed.byId.get(entry.id), fix));
  // An older fix is of use only to waypoints for which this one is too poor.
  const better = fix.accuracyM <= ALWAYS_GOOD_M ? [] : recent.filter(({ accuracyM }) => accuracyM < fix.accuracyM);
  return { state: markFired({ fired, recent: [fix, ...better] }, entered), entered };
}
