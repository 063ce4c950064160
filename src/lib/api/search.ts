import { z } from "zod";

import { latLonSchema } from "./route";

export const MAX_QUERY_LENGTH = 100;

export const searchQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) });

const placeSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  kind: z.enum(["settlement", "area", "peak", "pass", "water", "fuel", "camp", "poi", "road", "track"]),
  /** The nearest larger settlement, which tells namesakes apart. */
  near: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const searchReplySchema = z.array(placeSchema);
