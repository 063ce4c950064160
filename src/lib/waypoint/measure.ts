import { ALERT_RADIUS_M } from "@/constants/alerts";
import { translator } from "@/i18n/translator";
import { writeQuantity } from "@/lib/units/format";
import { parseTypedNumber } from "@/lib/units/parse-number";
import { convertUnit, type Unit, UNITS_OF } from "@/lib/units/quantity";
import type { Units } from "@/types/settings";

const OFF_TRACK_M = { min: 10, max: 2000 };
const LIMIT_KMH = { min: 2, max: 300 };

/** A number that is stored in one unit and typed in the rider's. */
export interface Measure {
  unit: Unit;
  /** As it appears in its field: whole, and with no grouping mark to mistake for a decimal comma. */
  write(stored: number | null): string;
  /** Null when it is no number, or out of range. Text left as `original` wrote it gives `original`, unrounded. */
  read(text: string, original?: number | null): number | null;
  /** What to tell the rider when `read` gives null. */
  advice: string;
}

export function typedMeasure(
  storedUnit: Unit,
  unit: Unit,
  { min, max }: { min: number; max: number },
  adviceKey: "waypoints.radius.range" | "waypoints.editor.limitRange" | "settings.offTrack.range",
): Measure {
  const shown = (stored: number): number => Math.round(convertUnit(stored, storedUnit, unit));
  const write = (stored: number | null): string => (stored === null ? "" : String(shown(stored)));
  const bound = (stored: number): string => writeQuantity({ value: shown(stored), unit, decimals: 0 });
  return {
    unit,
    write,
    read(text, original = null) {
      if (text === write(original)) return original;
      const typed = parseTypedNumber(text);
      if (typed === null || typed < shown(min) || typed > shown(max)) return null;
      // The limits are shown rounded: 6,562 ft is a shade over 2,000 m.
      return Math.min(max, Math.max(min, unit === storedUnit ? typed : convertUnit(typed, unit, storedUnit)));
    },
    advice: translator.t(adviceKey, { min: bound(min), max: bound(max) }),
  };
}

export function radiusMeasure(units: Units): Measure {
  return typedMeasure("m", UNITS_OF[units].short, ALERT_RADIUS_M, "waypoints.radius.range");
}

export function offTrackMeasure(units: Units): Measure {
  return typedMeasure("m", UNITS_OF[units].short, OFF_TRACK_M, "settings.offTrack.range");
}

export function limitMeasure(units: Units): Measure {
  return typedMeasure("kmh", UNITS_OF[units].speed, LIMIT_KMH, "waypoints.editor.limitRange");
}
