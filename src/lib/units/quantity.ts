import type { Units } from "@/types/settings";

/** Each unit in metres, or in metres per second. */
const UNIT_SIZE = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344, kmh: 1 / 3.6, mph: 0.44704 } as const;
export type Unit = keyof typeof UNIT_SIZE;

export const UNITS_OF = {
  metric: { short: "m", long: "km", speed: "kmh" },
  imperial: { short: "ft", long: "mi", speed: "mph" },
} as const satisfies Record<Units, Record<string, Unit>>;

export interface Quantity {
  value: number;
  unit: Unit;
  decimals: number;
}

export function convertUnit(value: number, from: Unit, to: Unit): number {
  return (value * UNIT_SIZE[from]) / UNIT_SIZE[to];
}

/** Metres or feet however large: heights, radii and thresholds. */
export function shortLength(metres: number, units: Units): Quantity {
  const unit = UNITS_OF[units].short;
  return { value: convertUnit(metres, "m", unit), unit, decimals: 0 };
}

/** Metres or feet up to 1,000 of them, then kilometres or miles. */
export function travelLength(metres: number, units: Units): Quantity {
  const short = shortLength(metres, units);
  if (Math.round(short.value) < 1000) return short;
  const unit = UNITS_OF[units].long;
  const value = convertUnit(metres, "m", unit);
  return { value, unit, decimals: value < 10 ? 2 : value < 100 ? 1 : 0 };
}

export function travelSpeed(metresPerSecond: number, units: Units): Quantity {
  const unit = UNITS_OF[units].speed;
  return { value: metresPerSecond / UNIT_SIZE[unit], unit, decimals: 0 };
}

export function limitSpeed(kmh: number, units: Units): Quantity {
  return travelSpeed(kmh * UNIT_SIZE.kmh, units);
}
