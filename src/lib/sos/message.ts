import type { Fix } from "@/types/geo";

import { staleAge } from "./position";

/** To about a metre, with a dot in every language. */
export function writeDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

function writeUtc(at: number): string {
  return `${new Date(at).toISOString().slice(0, 16).replace("T", " ")} UTC`;
}

/** The same in every language, as it may be passed on to rescuers anywhere. Its time is the position's. */
export function sosMessage(fix: Fix | null, now: number): string {
  if (!fix) return `SOS – need help at unknown position (no GPS fix) ${writeUtc(now)}`;
  const [lat, lon] = [writeDegrees(fix.lat), writeDegrees(fix.lon)];
  const age = staleAge(fix, now);
  const time = writeUtc(fix.at) + (age ? ` (last known, ${age.value} ${age.unit} old)` : "");
  const link = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`;
  return `SOS – need help at ${lat},${lon} (±${Math.ceil(fix.accuracyM)} m) ${time} ${link}`;
}
