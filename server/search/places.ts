import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Place } from "@/lib/api/search";

import { sellsFuel } from "../fuel/stations";
import { findFeatures } from "../region/features";
import type { OsmData, Tags } from "../region/osm-data";
import { dropRepeats, indexPoints } from "../region/point-index";
import { readRoad } from "../routing/road";

export interface ListedPlace extends Place {
  /** From 0 for a street to 10 for a city. */
  rank: number;
  otherNames: string[];
}

const FILE = "places.json";
const SETTLEMENT_RANKS = new Map(Object.entries({ city: 10, town: 9, village: 8, suburb: 7, hamlet: 7 }));
const NEAR_M = 10_000;
/** A street comes in many pieces and a village as a point and an outline: one result stands for those within reach. */
const SAME_ROAD_M = 2000;
const SAME_PLACE_M = 300;
const OTHER_NAME_KEY = /^(name:[a-z]{2,3}|(alt|int|loc|short|official)_name)$/;

function classify(tags: Tags): [kind: Place["kind"], rank: number] | null {
  const settlementRank = SETTLEMENT_RANKS.get(tags.place);
  if (settlementRank) return ["settlement", settlementRank];
  if (tags.mountain_pass === "yes" || tags.natural === "saddle") return ["pass", 6];
  if (tags.natural === "peak" || tags.natural === "volcano") return ["peak", 6];
  if (tags.natural === "water" || tags.natural === "spring") return ["water", 5];
  if (tags.amenity === "fuel") return sellsFuel(tags) ? ["fuel", 5] : null;
  if (/^(camp_site|caravan_site|alpine_hut|wilderness_hut)$/.test(tags.tourism ?? "")) return ["camp", 5];
  if (tags.place || tags.natural || /^(national_park|protected_area)$/.test(tags.boundary ?? "")) return ["area", 4];
  if (tags.amenity || tags.tourism || tags.historic || tags.shop || tags.leisure) return ["poi", 2];
  if (!readRoad(tags)) return null;
  return tags.highway === "track" ? ["track", 1] : ["road", 0];
}

export function findPlaces(osm: OsmData): ListedPlace[] {
  const namesakes = new Map<string, ListedPlace[]>();
  for (const { id, lat, lon, tags } of findFeatures(osm, (tags) => !!tags.name && !!classify(tags))) {
    const [kind, rank] = classify(tags)!;
    const otherNames = Object.keys(tags).flatMap((key) => (OTHER_NAME_KEY.test(key) ? tags[key].split(";") : []));
    const key = `${kind} ${tags.name}`;
    const group = namesakes.get(key) ?? [];
    group.push({ id, name: tags.name, lat, lon, kind, near: null, rank, otherNames: [...new Set(otherNames)] });
    namesakes.set(key, group);
  }
  const places = [...namesakes.values()].flatMap((group) =>
    dropRepeats(group, ["road", "track"].includes(group[0].kind) ? SAME_ROAD_M : SAME_PLACE_M),
  );
  const settlementsAround = indexPoints(places.filter(({ kind }) => kind === "settlement"));
  for (const place of places) {
    place.near = settlementsAround(place, NEAR_M).find(({ rank }) => rank > place.rank)?.name ?? null;
  }
  return places;
}

/** Gives their number. */
export async function writePlaces(osm: OsmData, regionFolder: string): Promise<number> {
  const places = findPlaces(osm);
  await writeFile(join(regionFolder, FILE), JSON.stringify(places));
  return places.length;
}

export async function readPlaces(regionFolder: string): Promise<ListedPlace[]> {
  return JSON.parse(await readFile(join(regionFolder, FILE), "utf8"));
}
