import type { LocationObject } from "expo-location";
import { Platform } from "react-native";

import type { Fix } from "@/types/geo";

/** Android reports an unknown speed or heading as 0, iOS as negative, and a browser as null or NaN. */
function known(value: number | null): number | null {
  if (value === null) return null;
  return value > 0 || (value === 0 && Platform.OS !== "android") ? value : null;
}

/** Null for a position that the platform itself does not vouch for. */
export function toFix({ coords, timestamp }: LocationObject): Fix | null {
  const accuracyM = coords.accuracy ?? 0;
  if (!(accuracyM > 0)) return null;
  // A phone always gives an altitude, and only its accuracy tells whether it was measured. A browser gives null.
  const measuredAltitude = Platform.OS === "web" || (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    at: Math.round(timestamp),
    accuracyM,
    speedMps: known(coords.speed),
    headingDeg: known(coords.heading),
    altM: measuredAltitude ? coords.altitude : null,
  };
}
