import type { Tags } from "../region/osm-data";

/** "destination" may be used only to reach a place on it. */
export type Access = "open" | "destination" | "closed";
export type Direction = "forward" | "backward";

/** The most specific first: the first that is present decides. */
const CAR_KEYS = ["motorcar", "motor_vehicle", "vehicle", "access"];
const OPEN_VALUES = new Set(["yes", "permissive", "designated", "official", "public", "unknown"]);
/** Conditions that spare a car, such as `weight>7.5`. */
const LORRY_CONDITION = /^[(\s]*(weight|weightrating|axleload|length)\s*>=?\s*(3\.5|[4-9]|\d\d)[\d.]*\s*[tm]?[)\s]*$/;
/** Barriers that a car can pass or its driver can open. Any other stops it. */
const PASSABLE_BARRIERS = new Set(
  `no gate lift_gate swing_gate sliding_gate bump_gate hampshire_gate cattle_grid toll_booth border_control entrance
  sally_port height_restrictor arch kerb`.split(/\s+/),
);
const CAR_WIDTH_M = 1.8;

export function stricter(a: Access, b: Access): Access {
  return a === "closed" || b === "open" ? a : b;
}

/** Any value that is not known to admit the public, such as `forestry` or `permit`, closes the way. */
function readValue(text: string): Access {
  const values = text.split(/[;,]/).map((value) => value.trim().toLowerCase());
  if (values.includes("private") || values.includes("no")) return "closed";
  if (values.some((value) => OPEN_VALUES.has(value))) return "open";
  return values.includes("destination") ? "destination" : "closed";
}

/** The values of a tag like `no @ (Nov-Apr); destination @ wet` that can come to hold for a car. */
export function conditionalValues(text = ""): string[] {
  return [...text.matchAll(/([^;@]+)@\s*(\([^)]*\)|[^;]*)/g)]
    .filter(([, , condition]) => !LORRY_CONDITION.test(condition))
    .map(([, value]) => value.trim());
}

/** A route is saved and ridden on another day, so what is closed at some times counts as closed. */
function taggedAccess(tags: Tags, direction?: Direction): Access {
  let access: Access = "open";
  for (const key of CAR_KEYS.flatMap((mode) => (direction ? [`${mode}:${direction}`, mode] : mode))) {
    access = conditionalValues(tags[`${key}:conditional`]).map(readValue).reduce(stricter, access);
    if (tags[key]) return stricter(access, readValue(tags[key]));
  }
  return access;
}

/** Whether a tag names cars as welcome, which `access=yes` does not. */
export function invitesCars(tags: Tags): boolean {
  const value = tags.motorcar ?? tags.motor_vehicle;
  return value !== undefined && value !== "unknown" && readValue(value) !== "closed";
}

/** What the tags of a way or a barrier allow a car. */
export function carAccess(tags: Tags, direction?: Direction): Access {
  const locked = [tags.locked ?? "no", ...conditionalValues(tags["locked:conditional"])].some((is) => is !== "no");
  const narrow = Number(tags.maxwidth ?? tags["maxwidth:physical"]) < CAR_WIDTH_M;
  return locked || narrow ? "closed" : taggedAccess(tags, direction);
}

/** What a node of a way allows a car that would pass it. */
export function nodeAccess(tags: Tags): Access {
  if (!tags.barrier) {
    // On a crossing or a car park, access tags speak of that thing and not of the road through it.
    return (tags.highway ?? tags.railway ?? tags.amenity) ? "open" : carAccess(tags);
  }
  const passable = tags.barrier.split(";").every((kind) => PASSABLE_BARRIERS.has(kind.trim()));
  return passable || invitesCars(tags) ? carAccess(tags) : "closed";
}
