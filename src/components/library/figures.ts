import { translator } from "@/i18n/translator";
import { writeNumber, writeQuantity } from "@/lib/units/format";
import { limitSpeed, shortLength, travelLength } from "@/lib/units/quantity";
import type { Trail, Waypoint } from "@/types/library";
import type { Units } from "@/types/settings";

/** The most telling come first. */
export type Figures = [label: string, value: string][];

export function trailFigures(trail: Trail, units: Units): Figures {
  // A line with no altitudes, such as a planned route, is stored with an ascent of 0, which would pass for flat.
  const ascent: Figures =
    trail.ascentM > 0 ? [[translator.t("library.trail.ascent"), writeQuantity(shortLength(trail.ascentM, units))]] : [];
  return [
    [translator.t("library.trail.distance"), writeQuantity(travelLength(trail.distanceM, units))],
    ...ascent,
    [translator.t("library.trail.points"), writeNumber(trail.pointCount)],
    [translator.t("library.trail.segments"), writeNumber(trail.segmentCount)],
  ];
}

export function waypointFigures({ lat, lon, alertOn, alertRadiusM, speedLimitKmh }: Waypoint, units: Units): Figures {
  const radius = alertOn ? writeQuantity(shortLength(alertRadiusM, units)) : translator.t("waypoints.alertOff");
  const figures: Figures = [[translator.t("waypoints.radius.label"), radius]];
  if (speedLimitKmh !== null) {
    figures.push([translator.t("waypoints.editor.limit"), writeQuantity(limitSpeed(speedLimitKmh, units))]);
  }
  return [...figures, [translator.t("library.position"), `${lat.toFixed(5)}, ${lon.toFixed(5)}`]];
}
