import Flatbush from "flatbush";

import { searchAround } from "@/lib/geo/search-around";
import { METRES_PER_DEGREE, metresPerDegreeEast } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";
import type { Waypoint } from "@/types/library";

/** Every waypoint with its alert on, shown or hidden, indexed by its alert circle. */
export class ArmedWaypoints {
  readonly byId: ReadonlyMap<string, Waypoint>;
  private readonly list: Waypoint[];
  private readonly index: Flatbush | null = null;

  constructor(waypoints: readonly Waypoint[]) {
    this.list = waypoints.filter(({ alertOn }) => alertOn);
    this.byId = new Map(this.list.map((waypoint) => [waypoint.id, waypoint]));
    if (this.list.length === 0) return;

    this.index = new Flatbush(this.list.length);
    for (const { lat, lon, alertRadiusM } of this.list) {
      const halfHeight = alertRadiusM / METRES_PER_DEGREE;
      const halfWidth = Math.min(180, alertRadiusM / metresPerDegreeEast(Math.min(90, Math.abs(lat) + halfHeight)));
      this.index.add(lon - halfWidth, lat - halfHeight, lon + halfWidth, lat + halfHeight);
    }
    this.index.finish();
  }

  /** At least those whose circle comes within `reachM` of the point. */
  around(point: LatLon, reachM: number): Waypoint[] {
    return this.index ? searchAround(this.index, point, reachM).map((i) => this.list[i]) : [];
  }
}
