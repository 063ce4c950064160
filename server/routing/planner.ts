import polyline from "@mapbox/polyline";
import pLimit from "p-limit";

import {
  ROUTE_PROFILES,
  type RouteErrorCode,
  type RouteProfile,
  type RouteReply,
  type RouteRequest,
} from "@/lib/api/route";
import { metresBetween } from "@/lib/geo/sphere";
import type { GeoBox, LatLon } from "@/types/geo";

import { ApiError } from "../api-error";
import { boxHolds } from "../region/box";
import { findLine, measureLine, type Trip } from "./trip";
import type { Actor } from "./valhalla";
import { MAX_CROW_FLIGHT_M, SNAP_REACH_M } from "./valhalla-config";

/** Searches run on Node's pool of four threads, and leave one for file reads and compression. */
const SEARCHES_AT_ONCE = 3;
const MAX_WAITING_SEARCHES = 200;
const SHORTEST_ROUTE_M = 10;

const REFUSALS: Record<RouteErrorCode, [status: number, message: string]> = {
  startOutsideData: [422, `The start is outside the map data, or over ${SNAP_REACH_M} m from any open way.`],
  endOutsideData: [422, `The destination is outside the map data, or over ${SNAP_REACH_M} m from any open way.`],
  noWayThrough: [422, "No way that is open to cars joins the start and the destination."],
  samePlace: [422, "The start and the destination are at the same place on the nearest open way."],
  routeTooLong: [422, `The start and the destination are over ${MAX_CROW_FLIGHT_M / 1000} km apart.`],
  routingBusy: [503, "Too many routes are being planned. Try again in a moment."],
  routingUnavailable: [503, "This server can't plan routes: Valhalla is missing, or was when the region was built."],
};

export function refusal(code: RouteErrorCode): ApiError<RouteErrorCode> {
  return new ApiError(REFUSALS[code][0], code, REFUSALS[code][1]);
}

const NO_EDGES = /no suitable edges/i;
const NO_PATH = /no path could be found|unconnected regions/i;

function toReply({ shape, distanceM, dirtM, durationSec }: Trip): RouteReply {
  return {
    geometry: polyline.decode(shape, 6).map(([lat, lon]) => ({ lat, lon })),
    distanceM: Math.round(distanceM),
    durationSec: Math.round(durationSec),
    dirtPct: Math.round((1000 * dirtM) / distanceM) / 10,
  };
}

export type Planner = (request: RouteRequest) => Promise<RouteReply>;

export function createPlanner(actorFor: (profile: RouteProfile) => Actor, bounds: GeoBox): Planner {
  const inTurn = pLimit(SEARCHES_AT_ONCE);

  /** Profiles often find the same line, and measure it once by sharing `measured`. */
  function search(
    profile: RouteProfile,
    from: LatLon,
    to: LatLon,
    measured = new Map<string, Promise<Trip>>(),
  ): Promise<Trip> {
    return inTurn(async () => {
      const { shape, lengthM } = await findLine(actorFor(profile), from, to);
      if (lengthM < SHORTEST_ROUTE_M) throw refusal("samePlace");
      const trip = measured.get(shape) ?? measureLine(actorFor(profile), shape);
      measured.set(shape, trip);
      return trip;
    });
  }

  async function explain(error: unknown, from: LatLon): Promise<unknown> {
    if (NO_PATH.test(String(error))) return refusal("noWayThrough");
    if (!NO_EDGES.test(String(error))) return error;
    // Valhalla does not say which end it could not place.
    const startPlaced = await search("fastest", from, from).then(
      () => true,
      (again: unknown) => !NO_EDGES.test(String(again)),
    );
    return refusal(startPlaced ? "endOutsideData" : "startOutsideData");
  }

  return async ({ from, to, profile }) => {
    if (!boxHolds(bounds, from)) throw refusal("startOutsideData");
    if (!boxHolds(bounds, to)) throw refusal("endOutsideData");
    const crowFlightM = metresBetween(from, to);
    if (crowFlightM < SHORTEST_ROUTE_M) throw refusal("samePlace");
    if (crowFlightM > MAX_CROW_FLIGHT_M) throw refusal("routeTooLong");
    if (inTurn.pendingCount > MAX_WAITING_SEARCHES) throw refusal("routingBusy");

    // Valhalla also weighs turns and town density, so another profile's line can be a few seconds quicker by our
    // speeds. Fastest is whichever of the three is quickest.
    const rivals = profile === "fastest" ? ROUTE_PROFILES : [profile];
    const measured = new Map<string, Promise<Trip>>();
    const results = await Promise.allSettled(rivals.map((rival) => search(rival, from, to, measured)));
    const trips = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
    if (trips.length === 0) throw await explain((results[0] as PromiseRejectedResult).reason, from);
    return toReply(trips.reduce((best, trip) => (trip.durationSec < best.durationSec ? trip : best)));
  };
}
