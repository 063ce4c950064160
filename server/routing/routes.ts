import { existsSync } from "node:fs";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { routeRequestSchema } from "@/lib/api/route";

import type { Region } from "../region/region-store";
import { graphFolder } from "./build-graphs";
import { createPlanner, type Planner, refusal } from "./planner";
import { loadValhalla } from "./valhalla";

/** Twenty riders behind one address can each try all three profiles ten times a minute. */
const ROUTES_PER_MINUTE = 600;

function openPlanner({ folder, bounds }: Region): Planner {
  const valhalla = existsSync(graphFolder(folder, "fastest")) ? loadValhalla() : null;
  if (!valhalla) throw refusal("routingUnavailable");
  return createPlanner((profile) => valhalla.actorFor(graphFolder(folder, profile)), bounds);
}

export const routingRoutes: FastifyPluginAsyncZod<{ region: Region }> = async (app, { region }) => {
  let planner: Planner | undefined;
  app.post(
    "/route",
    { schema: { body: routeRequestSchema }, config: { rateLimit: { max: ROUTES_PER_MINUTE } } },
    ({ body }) => {
      planner ??= openPlanner(region);
      return planner(body);
    },
  );
};
