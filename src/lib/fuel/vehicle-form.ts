import { z } from "zod";

import { translator } from "@/i18n/translator";
import { parseTypedNumber } from "@/lib/units/parse-number";
import { UNITS_OF } from "@/lib/units/quantity";
import { type Measure, typedMeasure } from "@/lib/waypoint/measure";
import type { Units } from "@/types/settings";

import { RANGE_KM, type Vehicle, vehicleSchema } from "./vehicle";

const DEFAULTS = { fuelPct: 100, reservePct: 15 };

export type VehicleFields = Record<keyof Vehicle, string>;

function rangeMeasure(units: Units): Measure {
  return typedMeasure("km", UNITS_OF[units].long, RANGE_KM, "waypoints.radius.range");
}

/** The range has no default: only the rider knows it. */
export function vehicleFields(vehicle: Vehicle | null, units: Units): VehicleFields {
  const { fuelPct, reservePct } = vehicle ?? DEFAULTS;
  return {
    rangeKm: rangeMeasure(units).write(vehicle?.rangeKm ?? null),
    fuelPct: String(fuelPct),
    reservePct: String(reservePct),
  };
}

function field(read: (text: string) => number | null | undefined, advice: string): z.ZodType<number, string> {
  return z.string().transform(read).pipe(z.number(advice));
}

function percentField(bounds: z.ZodNumber): z.ZodType<number, string> {
  const advice = translator.t("planning.vehicle.percentRange", { max: String(bounds.maxValue) });
  return field((text) => bounds.safeParse(parseTypedNumber(text)).data, advice);
}

export function vehicleFormSchema(original: Vehicle | null, units: Units): z.ZodType<Vehicle, VehicleFields> {
  const range = rangeMeasure(units);
  return z.object({
    rangeKm: field((text) => range.read(text, original?.rangeKm), range.advice),
    fuelPct: percentField(vehicleSchema.shape.fuelPct),
    reservePct: percentField(vehicleSchema.shape.reservePct),
  });
}
