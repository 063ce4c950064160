import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { ApiError, sendError } from "./api-error";
import type { Config } from "./config";
import { openDatabase } from "./database/open-database";
import { fuelRoutes } from "./fuel/routes";
import { groupsPlugin } from "./groups/plugin";
import { openRegion } from "./region/build-region";
import { holdRegion, sweepReplacedRegions } from "./region/region-store";
import { regionRoutes } from "./region/routes";
import { routingRoutes } from "./routing/routes";
import { searchRoutes } from "./search/routes";
import { tileRoutes } from "./tiles/routes";
import { serveWebApp } from "./web/routes";

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 16 * 1024;
/** For each address, on routes with no `config.rateLimit` of their own: enough for a group downloading tiles. */
const REQUESTS_PER_MINUTE = 120_000;

export async function buildServer(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, "notFound", "There is nothing at this address.");
  });
  app.removeContentTypeParser("text/plain");
  // A client that labels every call as JSON also labels those that have no body.
  app.addHook("onRequest", async ({ headers }) => {
    if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
  });

  // Any page may call: calls are signed by a bearer token, never by a cookie.
  await app.register(cors, { methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"], maxAge: 7200 });
  await app.register(rateLimit, { max: REQUESTS_PER_MINUTE, timeWindow: "1 minute" });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });

  if (config.WEB_DIR) await serveWebApp(app, config.WEB_DIR);

  const region = await openRegion(config.DATA_DIR, console.log);
  app.addHook("onClose", await holdRegion(region));
  app.addHook("onListen", () => sweepReplacedRegions(config.DATA_DIR));
  await app.register(regionRoutes, { region, satellite: !!config.SATELLITE_TILES });
  await app.register(routingRoutes, { region });
  await app.register(searchRoutes, { region });
  await app.register(fuelRoutes, { region });
  await app.register(tileRoutes, { region, config });

  app.get("/health", () => ({ status: "ok" }));
  await app.register(groupsPlugin, { config, database: await openDatabase(config) });
  return app;
}
