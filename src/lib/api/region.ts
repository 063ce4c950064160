import { z } from "zod";

/** What `GET /region` says about the area that the server has data for. */
export const regionInfoSchema = z.object({
  name: z.string(),
  /** True for the generated valley, whose roads and places do not exist. */
  madeUp: z.boolean(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  hasElevation: z.boolean(),
  builtAt: z.iso.datetime(),
  satellite: z.boolean(),
});
export type RegionInfo = z.infer<typeof regionInfoSchema>;
