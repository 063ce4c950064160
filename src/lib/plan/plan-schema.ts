import { z } from "zod";

import { fuelStationSchema } from "@/lib/api/fuel";
import { latLonSchema, ROUTE_PROFILES } from "@/lib/api/route";
import type { RoutePlan } from "@/types/plan";

export const routePlanSchema: z.ZodType<RoutePlan> = z.object({
  profile: z.enum(ROUTE_PROFILES),
  start: latLonSchema,
  end: latLonSchema,
  durationSec: z.number(),
  dirtPct: z.number(),
  fuelStops: z.array(fuelStationSchema.extend({ alongM: z.number(), offRouteM: z.number() })),
  fuelOutcome: z.enum(["reachesEnd", "runsOut", "unchecked"]),
});
