import Flatbush from "flatbush";

import { isUrgent } from "@/lib/alerts/naming";
import type { LatLon } from "@/types/geo";
import type { Waypoint } from "@/types/library";

import { ringAround, spotAt, writeFeatures } from "./shapes";

/** A ring is 49 points, so only those nearest to the view are drawn. */
const MOST_RINGS = 250;

export function writePins(waypoints: Waypoint[]): string {
  return writeFeatures(
    waypoints.map((waypoint) =>
      spotAt(waypoint, { id: waypoint.id, image: waypoint.category, urgent: isUrgent(waypoint) }),
    ),
  );
}

export function writeRings(waypoints: Waypoint[]): string {
  return writeFeatures(
    waypoints.map((waypoint) => ringAround(waypoint, waypoint.alertRadiusM, { urgent: isUrgent(waypoint) })),
  );
}

/** The ring and pin of the waypoint that is alerting, which may be a hidden one. */
export function writeAlerting(waypoint: Waypoint): string {
  return writeFeatures([
    ringAround(waypoint, waypoint.alertRadiusM, { urgent: isUrgent(waypoint) }),
    spotAt(waypoint, { id: waypoint.id, image: waypoint.category }),
  ]);
}

/** Gives the waypoints to ring for a view. When all of them fit, it gives the same array for every view. */
export function ringChooser(waypoints: Waypoint[]): (focus: LatLon) => Waypoint[] {
  const armed = waypoints.filter(({ alertOn }) => alertOn);
  if (armed.length <= MOST_RINGS) return () => armed;
  const index = new Flatbush(armed.length);
  for (const { lat, lon } of armed) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }) => index.neighbors(lon, lat, MOST_RINGS).map((i) => armed[i]);
}
