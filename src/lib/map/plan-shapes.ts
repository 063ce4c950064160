import { lineString } from "@turf/helpers";

import type { FuelStation } from "@/lib/api/fuel";
import type { Polyline } from "@/types/geo";

import { positionNear, spotAt, writeFeatures } from "./shapes";

export function writePlannedLine({ lat, lon }: Polyline): string {
  return writeFeatures([lineString(Array.from(lat, (_, i) => positionNear(lon[0], lat[i], lon[i])))]);
}

export function writeStations(stations: FuelStation[]): string {
  return writeFeatures(stations.map((station) => spotAt(station, { id: station.id, image: "fuel" })));
}
