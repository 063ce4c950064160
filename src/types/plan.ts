import type { LatLon } from "./geo";

/** A fuel station, placed by the point of the route that is nearest to it. */
export interface FuelStop extends LatLon {
  id: string;
  name: string;
  source: string;
  alongM: number;
  offRouteM: number;
}

export interface FuelPlan {
  /** In order. They may be there even though the fuel runs out further on. */
  fuelStops: FuelStop[];
  /** "unchecked" when there was no vehicle or no answer about stations: no stops then does not mean none needed. */
  fuelOutcome: "reachesEnd" | "runsOut" | "unchecked";
}

/** What a planned route has that an imported one lacks. */
export interface RoutePlan extends FuelPlan {
  profile: "maxOffroad" | "balanced" | "fastest";
  start: LatLon;
  end: LatLon;
  durationSec: number;
  dirtPct: number;
}
