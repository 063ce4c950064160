import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { routeRequestSchema } from "@/lib/api/route";

import type { Region } from "../region/region-store";
import { graphFolder, hasGraphs } from "./build-graphs";
import { createPlanner, type Planner, refusal } from "./planner";
import { loadValhalla } from "./valhalla";

/** Twenty riders behind one address can each try all three profiles ten times a minute. */
const ROUTES_PER_MINUTE = 600;

function openPlanner({ folder, bounds }: Region): Planner {
  const valhalla = hasGraphs(folder) ? loadValhalla() : null;
  if (valhalla) return createPlanner((profile) => valhalla.actorFor(graphFolder(folder, profile)), bounds);
  const unavailable = refusal("routingUnavailable");
  console.error(unavailable.message);
  return () => Promise.reject(unavailable);
}

export const routingRoutes: FastifyPluginAsyncZod<{ region: Region }> = async (app, { region }) => {
  const planner = openPlanner(region);
  const options = { schema: { body: routeRequestSchema }, config: { rateLimit: { max: ROUTES_PER_MINUTE } } };
  app.post("/route", options, ({ body }) => planner(body));
};
