import type { Cue, Tone } from "@/types/cue";
import type { Waypoint } from "@/types/library";
import type { Preferences } from "@/types/settings";

import { isUrgent } from "./naming";
import { waypointPhrase } from "./phrase";

function toneOf(waypoint: Waypoint): Tone {
  if (isUrgent(waypoint)) return "danger";
  return waypoint.category === "speedLimit" ? "speedLimit" : "info";
}

export function waypointCue(
  waypoint: Waypoint,
  { alertMode, language, units }: Preferences,
  distanceM: () => number,
  isDue: () => boolean = () => true,
): Cue {
  const text = (): string => waypointPhrase(waypoint, distanceM(), units);
  const speech = alertMode === "voice" ? { language, text } : null;
  return { tone: toneOf(waypoint), urgent: isUrgent(waypoint), distanceM, isDue, speech };
}

export function messageCue(
  tone: Tone,
  text: string,
  { alertMode, language }: Preferences,
  isDue: () => boolean = () => true,
): Cue {
  const speech = alertMode === "voice" ? { language, text: () => text } : null;
  return { tone, urgent: false, distanceM: () => 0, isDue, speech };
}
