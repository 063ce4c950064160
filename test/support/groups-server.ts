import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { format } from "node:util";
import fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { afterAll, afterEach, beforeAll, vi } from "vitest";

import { sendError } from "../../server/api-error";
import { type Config, readConfig } from "../../server/config";
import type { Database } from "../../server/database/database";
import { openDatabase } from "../../server/database/open-database";
import { groupsPlugin } from "../../server/groups/plugin";
import { copyEmptyDatabase } from "./database-template";
import type { Served } from "./group-client";

export function skipAhead(ms: number): void {
  const now = Date.now() + ms;
  vi.useFakeTimers({ toFake: ["Date"] });
  vi.setSystemTime(now);
}

/**
 * Serves accounts and groups on loopback for one test file, inside its process, so that a test can move the clock,
 * read the tables and change `config`. The clock and the config are put back after each test.
 */
export function serveGroups(prepare?: (dataDir: string) => Promise<void>) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "off-road-gps-groups-"));
  const settings = readConfig({ DATA_DIR, SMS_CODES_PER_ADDRESS: "10000", WRONG_JOINS_PER_ADDRESS: "10000" });
  const server = { lines: [] as string[], config: { ...settings } } as Served & { config: Config; database: Database };
  const app = fastify({ forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendError);

  beforeAll(async () => {
    for (const level of ["log", "error"] as const) {
      vi.spyOn(console, level).mockImplementation((...parts) => void server.lines.push(format(...parts)));
    }
    await copyEmptyDatabase(DATA_DIR);
    await prepare?.(DATA_DIR);
    server.database = await openDatabase(settings);
    await app.register(groupsPlugin, { database: server.database, config: server.config });
    server.url = await app.listen({ host: "127.0.0.1", port: 0 });
  }, 120_000);
  afterEach(() => {
    vi.useRealTimers();
    Object.assign(server.config, { SMS_GATEWAY_URL: undefined }, settings);
  });
  afterAll(async () => {
    await app.close();
    rmSync(DATA_DIR, { recursive: true });
  }, 60_000);
  return server;
}
