import { z } from "zod";

export const RANGE_KM = { min: 20, max: 3000 };
const MAX_RESERVE_PCT = 50;

export const vehicleSchema = z.object({
  rangeKm: z.number().min(RANGE_KM.min).max(RANGE_KM.max),
  fuelPct: z.number().min(0).max(100),
  reservePct: z.number().min(0).max(MAX_RESERVE_PCT),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** How far the fuel above the reserve goes. */
export function usableRangeM({ rangeKm, fuelPct, reservePct }: Vehicle): number {
  return Math.max(0, rangeKm * 10 * (fuelPct - reservePct));
}

export function refilledRangeM(vehicle: Vehicle): number {
  return usableRangeM({ ...vehicle, fuelPct: 100 });
}
