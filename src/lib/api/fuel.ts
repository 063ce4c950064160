import { z } from "zod";

import { latLonSchema } from "./route";

/** A box that holds more is refused with `tooManyStations`, as a shortened list would hide a stop. */
export const MAX_FUEL_STATIONS = 5000;

const BOX_FORM = "must be west,south,east,north in degrees";
const degrees = (limit: number): z.ZodType<number, string> =>
  z.string().trim().min(1, BOX_FORM).transform(Number).pipe(z.number(BOX_FORM).min(-limit).max(limit));

/** A box across the antimeridian has its east either below its west or past 180. */
export const fuelQuerySchema = z.object({
  bbox: z
    .string(BOX_FORM)
    .transform((text) => text.split(","))
    .pipe(z.tuple([degrees(540), degrees(90), degrees(540), degrees(90)], BOX_FORM))
    .refine(([, south, , north]) => south <= north, "south must not be above north"),
});

const fuelStationSchema = latLonSchema.extend({
  id: z.string(),
  /** Empty when the map gives no name, brand or operator. */
  name: z.string(),
  /** "OpenStreetMap", or "made up" in the generated valley. */
  source: z.string(),
});
export type FuelStation = z.infer<typeof fuelStationSchema>;

export const fuelReplySchema = z.array(fuelStationSchema);
