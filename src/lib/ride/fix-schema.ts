import { z } from "zod";

import type { Fix } from "@/types/geo";

export const fixSchema: z.ZodType<Fix> = z.object({
  at: z.number(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number(),
  speedMps: z.number().nullable().default(null),
  headingDeg: z.number().nullable().default(null),
  altM: z.number().nullable().default(null),
});
