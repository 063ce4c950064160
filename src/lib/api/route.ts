import { z } from "zod";

export const ROUTE_PROFILES = ["maxOffroad", "balanced", "fastest"] as const;
export type RouteProfile = (typeof ROUTE_PROFILES)[number];

export const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

export const routeRequestSchema = z.object({ from: latLonSchema, to: latLonSchema, profile: z.enum(ROUTE_PROFILES) });
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const routeReplySchema = z.object({
  /** From the open way nearest to `from`, to the one nearest to `to`. */
  geometry: z.array(latLonSchema).min(2),
  distanceM: z.number().nonnegative(),
  durationSec: z.number().nonnegative(),
  dirtPct: z.number().min(0).max(100),
});
export type RouteReply = z.infer<typeof routeReplySchema>;

/** The `error` of a refusal that is particular to `POST /route`. */
export type RouteErrorCode =
  | "startOutsideData"
  | "endOutsideData"
  | "noWayThrough"
  | "samePlace"
  | "routeTooLong"
  | "routingBusy"
  | "routingUnavailable";
