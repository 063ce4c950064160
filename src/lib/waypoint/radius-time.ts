import { translator } from "@/i18n/translator";
import { writeNumber, writeQuantity } from "@/lib/units/format";
import { limitSpeed } from "@/lib/units/quantity";
import type { Units } from "@/types/settings";

/** The pace on a fast dirt road, by which a radius is judged. */
export const TRAIL_PACE_KMH = 80;

/** "9 s at 80 km/h". */
export function writeRadiusTime(radiusM: number, units: Units): string {
  const seconds = (radiusM * 3.6) / TRAIL_PACE_KMH;
  return translator.t("waypoints.radius.asTime", {
    seconds: writeNumber(seconds, seconds < 3 ? 1 : 0),
    speed: writeQuantity(limitSpeed(TRAIL_PACE_KMH, units)),
  });
}
