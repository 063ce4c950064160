import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { searchQuerySchema } from "@/lib/api/search";

import type { Region } from "../region/region-store";
import { createPlaceFinder } from "./place-finder";
import { readPlaces } from "./places";

/** The app searches while one types: twenty riders behind one address can each ask once a second. */
const SEARCHES_PER_MINUTE = 1200;

export const searchRoutes: FastifyPluginAsyncZod<{ region: Region }> = async (app, { region }) => {
  const find = createPlaceFinder(await readPlaces(region.folder));
  const options = { schema: { querystring: searchQuerySchema }, config: { rateLimit: { max: SEARCHES_PER_MINUTE } } };
  app.get("/search", options, ({ query }) => find(query.q));
};
