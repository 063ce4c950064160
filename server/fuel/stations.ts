import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { FuelStation } from "@/lib/api/fuel";

import { findFeatures } from "../region/features";
import type { OsmData, Tags } from "../region/osm-data";
import { dropRepeats } from "../region/point-index";

const FILE = "fuel.json";
/** A station is often mapped twice: as a point and as its roof or forecourt. */
const SAME_STATION_M = 60;

export function sellsFuel(tags: Tags): boolean {
  const shut = [tags.disused, tags.abandoned].includes("yes") || ["closed", "off"].includes(tags.opening_hours);
  return tags.amenity === "fuel" && !shut && !["private", "no"].includes(tags.motorcar ?? tags.access);
}

export function findStations(osm: OsmData, source: string): FuelStation[] {
  const stations = findFeatures(osm, sellsFuel).map(({ id, lat, lon, tags }) => {
    return { id, name: tags.name ?? tags.brand ?? tags.operator ?? "", lat, lon, source };
  });
  const namedFirst = stations.sort((a, b) => Number(!a.name) - Number(!b.name));
  return dropRepeats(namedFirst, SAME_STATION_M);
}

/** Gives their number. */
export async function writeStations(osm: OsmData, source: string, regionFolder: string): Promise<number> {
  const stations = findStations(osm, source);
  await writeFile(join(regionFolder, FILE), JSON.stringify(stations));
  return stations.length;
}

export async function readStations(regionFolder: string): Promise<FuelStation[]> {
  return JSON.parse(await readFile(join(regionFolder, FILE), "utf8"));
}
