import type { Tags } from "../region/osm-data";
import { type Access, carAccess, conditionalValues, type Direction, invitesCars, stricter } from "./access";

/** How a way is ridden. The same for every profile. */
export interface Going {
  dirt: boolean;
  speedKmh: number;
}

export interface Road extends Going {
  forward: boolean;
  backward: boolean;
  destinationOnly: boolean;
}

const SPEED_BY_HIGHWAY_KMH = new Map(
  Object.entries({
    motorway: 105,
    trunk: 85,
    primary: 70,
    secondary: 60,
    tertiary: 50,
    motorway_link: 55,
    trunk_link: 50,
    primary_link: 45,
    secondary_link: 40,
    tertiary_link: 35,
    unclassified: 40,
    road: 35,
    residential: 30,
    track: 30,
    service: 20,
    living_street: 10,
  }),
);
/** Used only where a tag invites cars. */
const PATHS = new Set(["path", "bridleway", "cycleway", "footway", "pedestrian"]);
/** Valhalla ignores a lower speed. */
export const SLOWEST_KMH = 10;
const DIRT_KMH = 35;
const DIRT_TRACK_KMH = 20;
const SPEED_BY_GRADE_KMH = new Map(Object.entries({ grade1: 30, grade2: 25, grade3: 20, grade4: 15, grade5: 10 }));
const KMH_PER_MPH = 1.609;

const PAVED =
  /^(paved|asphalt|concrete|chipseal|paving_stones|sett|(unhewn_)?cobblestone|brick|metal|wood|grass_paver)/;
const UNPAVED = /unpaved|compacted|gravel|dirt|earth|ground|soil|grass|mud|sand|clay|rock|pebble|shells|salt|woodchips/;
const YARD_SERVICES = new Set(["driveway", "parking_aisle", "drive-through"]);

/** Most tracks have no surface tag: they count as dirt unless they are of the solid `grade1`. */
function isDirt({ highway, surface = "", tracktype }: Tags): boolean {
  if (PAVED.test(surface)) return false;
  if (UNPAVED.test(surface)) return true;
  return tracktype ? tracktype !== "grade1" : ["track", "path", "bridleway"].includes(highway);
}

function speedKmh(tags: Tags, dirt: boolean): number {
  const byClass = SPEED_BY_HIGHWAY_KMH.get(tags.highway) ?? SLOWEST_KMH;
  const onDirt = SPEED_BY_GRADE_KMH.get(tags.tracktype) ?? (tags.highway === "track" ? DIRT_TRACK_KMH : DIRT_KMH);
  const limit = parseFloat(tags.maxspeed) * (tags.maxspeed?.includes("mph") ? KMH_PER_MPH : 1) || Infinity;
  return Math.max(SLOWEST_KMH, Math.round(Math.min(byClass, dirt ? onDirt : Infinity, limit)));
}

function isUnusable(tags: Tags): boolean {
  const flagged = [tags.area, tags.impassable, tags.disused, tags.abandoned].includes("yes");
  return flagged || tags.smoothness === "impassable" || tags.service === "emergency_access";
}

function accessTowards(tags: Tags, direction: Direction): Access {
  const implied = tags.highway === "motorway" || tags.junction === "roundabout" || tags.junction === "circular";
  const oneway = tags["oneway:motorcar"] ?? tags["oneway:motor_vehicle"] ?? tags.oneway ?? (implied ? "yes" : "no");
  const against = direction === "forward" ? ["-1", "reverse", "reversible"] : ["yes", "true", "1", "reversible"];
  const barred = [oneway, ...conditionalValues(tags["oneway:conditional"])].some((value) => against.includes(value));
  return barred
    ? "closed"
    : stricter(carAccess(tags, direction), YARD_SERVICES.has(tags.service) ? "destination" : "open");
}

/** Null for a way that a car may not or cannot use. */
export function readRoad(tags: Tags): Road | null {
  const forCars = SPEED_BY_HIGHWAY_KMH.has(tags.highway) || (PATHS.has(tags.highway) && invitesCars(tags));
  if (!forCars || isUnusable(tags)) return null;
  const access = [accessTowards(tags, "forward"), accessTowards(tags, "backward")];
  const [forward, backward] = access.map((allowed) => allowed !== "closed");
  if (!forward && !backward) return null;
  const dirt = isDirt(tags);
  return { forward, backward, destinationOnly: access.includes("destination"), dirt, speedKmh: speedKmh(tags, dirt) };
}
