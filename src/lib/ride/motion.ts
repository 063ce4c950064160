import { z } from "zod";

import { metresBetween } from "@/lib/geo/sphere";
import type { Fix } from "@/types/geo";

import { fixSchema } from "./fix-schema";

/** Faster than a walk round the camp. */
const RIDING_MPS = 2;
/** Further than a parked phone drifts. */
const LEFT_SPOT_M = 40;

export const motionSchema = z.object({
  /** The last fix at which the rider was seen to move. They have been at rest there since. */
  spot: fixSchema.nullable(),
  riding: z.boolean(),
});
export type Motion = z.infer<typeof motionSchema>;

export const NO_MOTION: Motion = { spot: null, riding: false };

export function stepMotion({ spot }: Motion, fix: Fix, paceMps: number): Motion {
  if (!spot) return { spot: fix, riding: false };
  const leftSpot = metresBetween(spot, fix) > LEFT_SPOT_M + spot.accuracyM + fix.accuracyM;
  // A pace measured between two fixes is mostly noise, until it adds up to a distance.
  const riding = paceMps >= RIDING_MPS && (fix.speedMps !== null || leftSpot);
  return { spot: riding || leftSpot ? fix : spot, riding };
}

export function restedMs({ spot }: Motion, at: number): number {
  return spot ? at - spot.at : 0;
}
