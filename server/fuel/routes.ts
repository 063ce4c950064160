import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { fuelQuerySchema, MAX_FUEL_STATIONS } from "@/lib/api/fuel";

import { ApiError } from "../api-error";
import { boxHolds } from "../region/box";
import type { Region } from "../region/region-store";
import { readStations } from "./stations";

/** The map asks as it moves: twenty riders behind one address can each ask twice a second. */
const LOOK_UPS_PER_MINUTE = 2400;

export const fuelRoutes: FastifyPluginAsyncZod<{ region: Region }> = async (app, { region }) => {
  const stations = await readStations(region.folder);
  const options = { schema: { querystring: fuelQuerySchema }, config: { rateLimit: { max: LOOK_UPS_PER_MINUTE } } };
  app.get("/fuel", options, ({ query }) => {
    const inside = stations.filter((station) => boxHolds(query.bbox, station));
    if (inside.length <= MAX_FUEL_STATIONS) return inside;
    throw new ApiError(
      422,
      "tooManyStations",
      `The box holds over ${MAX_FUEL_STATIONS} stations. Ask for a smaller one.`,
    );
  });
};
