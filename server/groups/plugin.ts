import type { FastifyPluginAsync } from "fastify";

import { accountRoutes, signInRoutes } from "../accounts/routes";
import type { Config } from "../config";
import { type Database, logFault, withoutValues } from "../database/database";
import { MINUTE_MS } from "../database/limits";
import { socketRoutes } from "../live/routes";
import { groupRoutes } from "./routes";
import { sweep } from "./sweep";

/** Accounts, groups and the socket: everything that uses the database, which closes with the server. */
export const groupsPlugin: FastifyPluginAsync<{ database: Database; config: Config }> = async (
  app,
  { database, config },
) => {
  const { db } = database;

  const sweepNow = (): Promise<void> => sweep(database, config.CLIP_STORAGE_MB * 2 ** 20).catch(logFault);
  let swept = sweepNow();
  const sweeper = setInterval(() => (swept = swept.then(sweepNow)), MINUTE_MS);
  app.addHook("onClose", async () => {
    clearInterval(sweeper);
    await swept;
    await database.close();
  });

  app.setErrorHandler((error) => {
    throw withoutValues(error);
  });
  await app.register(signInRoutes, { db, config });
  await app.register(accountRoutes, { db });
  await app.register(groupRoutes, { db, config });
  await app.register(socketRoutes, { database, config });
};
