import { translator } from "@/i18n/translator";
import { plainText } from "@/lib/gpx/plain-text";
import { limitSpeed, type Quantity, travelLength } from "@/lib/units/quantity";
import type { Waypoint } from "@/types/library";
import type { Units } from "@/types/settings";

import { categoryName } from "./naming";

/** A long name would still be being read at the hazard. */
const LONGEST_NAME = 60;
const UNDERFOOT_M = 10;

function speak({ value, unit }: Quantity): string {
  return translator.t(`units.spoken.${unit}`, { count: value });
}

function spokenDistance(metres: number, units: Units): string {
  const length = travelLength(metres, units);
  if (length.decimals > 0) return speak({ ...length, value: Math.round(length.value * 10) / 10 });
  const step = length.value < 150 ? 10 : 50;
  return speak({ ...length, value: Math.round(length.value / step) * step });
}

function spokenName({ name }: Waypoint): string {
  const words = plainText(name)
    .replace(/@\s*\d+$/, "")
    .replace(/[\s<>*_#~|]+/g, " ")
    .trim();
  const short = words.length > LONGEST_NAME ? words.slice(0, LONGEST_NAME).replace(/\s\S*$/, "") : words;
  return short.replace(/[\s.!?,;:]+$/, "");
}

/** "Washout. Dry creek. 200 metres." A word comes first, as a headset can clip the start and turn 350 into 50. */
export function waypointPhrase(waypoint: Waypoint, distanceM: number, units: Units): string {
  const category = categoryName(waypoint);
  const name = spokenName(waypoint);
  const parts = [category];
  if (name && name.toLowerCase() !== category.toLowerCase()) parts.push(name);

  if (waypoint.category === "speedLimit" && waypoint.speedLimitKmh !== null) {
    const limit = limitSpeed(waypoint.speedLimitKmh, units);
    parts.push(speak({ ...limit, value: Math.round(limit.value) }));
  } else if (distanceM >= UNDERFOOT_M) {
    parts.push(spokenDistance(distanceM, units));
  }
  return `${parts.join(". ")}.`;
}
