import type { LatLon } from "@/types/geo";

import type { Actor } from "./valhalla";
import { goingOf } from "./way-id";

/** A route's figures by the ways' own tags, whatever speeds its graph was given. */
export interface Trip {
  /** An encoded polyline, to six decimals. */
  shape: string;
  distanceM: number;
  dirtM: number;
  durationSec: number;
}

const COSTING = {
  costing: "auto",
  costing_options: {
    auto: {
      // A way for destination traffic is a last resort.
      destination_only_penalty: 3600,
      private_access_penalty: 3600,
      maneuver_penalty: 0,
      // Only the max off-road graph has service roads: they are its pavement.
      service_penalty: 0,
      service_factor: 2,
    },
  },
};

export async function findLine(actor: Actor, from: LatLon, to: LatLon): Promise<{ shape: string; lengthM: number }> {
  const answer = await actor.route({ ...COSTING, locations: [from, to], directions_type: "none" });
  const { legs, summary } = (answer as { trip: { legs: { shape: string }[]; summary: { length: number } } }).trip;
  return { shape: legs[0].shape, lengthM: summary.length * 1000 };
}

/** A route's answer names no ways, so its line is walked again over the same graph. */
export async function measureLine(actor: Actor, shape: string): Promise<Trip> {
  const answer = await actor.traceAttributes({
    ...COSTING,
    encoded_polyline: shape,
    shape_match: "walk_or_snap",
    filters: { action: "include", attributes: ["edge.way_id", "edge.length"] },
  });
  const trip = { shape, distanceM: 0, dirtM: 0, durationSec: 0 };
  for (const { way_id, length: lengthKm } of (answer as { edges: { way_id: number; length: number }[] }).edges) {
    const { dirt, speedKmh } = goingOf(way_id);
    trip.distanceM += lengthKm * 1000;
    if (dirt) trip.dirtM += lengthKm * 1000;
    trip.durationSec += (lengthKm / speedKmh) * 3600;
  }
  return trip;
}
