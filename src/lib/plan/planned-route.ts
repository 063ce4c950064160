import type { RouteReply, RouteRequest } from "@/lib/api/route";
import { measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { GeoBox, Polyline } from "@/types/geo";
import type { FuelPlan, RoutePlan } from "@/types/plan";

/** A route on offer. It keeps its id in the Library, so it is never saved twice. */
export interface PlannedRoute {
  id: string;
  line: Polyline;
  /** Of the line, as the follower and the Library will measure it. */
  distanceM: number;
  bounds: GeoBox;
  facts: Omit<RoutePlan, keyof FuelPlan>;
}

export function plannedRoute(id: string, { from, to, profile }: RouteRequest, reply: RouteReply): PlannedRoute {
  const builder = new PolylineBuilder();
  for (const { lat, lon } of reply.geometry) builder.add(lat, lon);
  const line = builder.build();
  const { distanceM, bounds } = measureLine(line);
  const { durationSec, dirtPct } = reply;
  return { id, line, distanceM, bounds, facts: { profile, start: from, end: to, durationSec, dirtPct } };
}
