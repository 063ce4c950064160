import type { FuelStation } from "@/lib/api/fuel";
import { buildCourse } from "@/lib/follow/course";
import { spotOf } from "@/lib/follow/legs";
import { nearestOn } from "@/lib/follow/nearest";
import type { Polyline } from "@/types/geo";
import type { FuelPlan, FuelStop } from "@/types/plan";

import { refilledRangeM, usableRangeM, type Vehicle } from "./vehicle";

export const MAX_OFF_ROUTE_M = 5000;
/** Stations this close to the route count as equally near. */
export const ON_ROUTE_M = 200;

/** The stations within 5 km of the line. The ride to each is taken as straight. */
export function placeStations(line: Polyline, stations: FuelStation[]): FuelStop[] {
  const { legs, byPlace } = buildCourse(line, false);
  return stations.flatMap((station) => {
    const { alongM, awayM } = nearestOn(legs, byPlace, spotOf(station));
    return awayM <= MAX_OFF_ROUTE_M ? { ...station, alongM, offRouteM: awayM } : [];
  });
}

function beats(station: FuelStop, other: FuelStop): boolean {
  const nearerM = Math.max(other.offRouteM, ON_ROUTE_M) - Math.max(station.offRouteM, ON_ROUTE_M);
  return nearerM === 0 ? station.alongM > other.alongM : nearerM > 0;
}

/**
 * Of the stations ahead and in range, takes the one nearest the route, or the furthest along of those equally near.
 * Repeats with a full tank until the end is in range. The ride to a station and back to the route uses fuel too.
 */
export function chooseStops(lengthM: number, stations: FuelStop[], vehicle: Vehicle): FuelPlan {
  const tankM = refilledRangeM(vehicle);
  const reachFrom = ({ alongM, offRouteM }: FuelStop): number => alongM - offRouteM + tankM;
  const inOrder = [...stations].sort((a, b) => a.alongM - b.alongM);
  const fuelStops: FuelStop[] = [];
  let reachM = usableRangeM(vehicle);
  let firstAhead = 0;
  while (reachM < lengthM) {
    let best: FuelStop | undefined;
    for (let i = firstAhead; i < inOrder.length && inOrder[i].alongM <= reachM; i++) {
      const station = inOrder[i];
      // A station whose detour burns all that it adds is no help.
      const helps = station.alongM + station.offRouteM <= reachM && reachFrom(station) > reachM;
      if (helps && (!best || beats(station, best))) best = station;
    }
    if (!best) return { fuelStops, fuelOutcome: "runsOut" };
    fuelStops.push(best);
    reachM = reachFrom(best);
    while (inOrder[firstAhead].alongM < best.alongM) firstAhead++;
  }
  return { fuelStops, fuelOutcome: "reachesEnd" };
}
