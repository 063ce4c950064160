import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import type { TestProject } from "vitest/node";

import { findChromium } from "./chromium";

declare module "vitest" {
  interface ProvidedContext {
    appUrl: string;
    chromiumPath: string;
  }
}

function exportApp(folder: string): void {
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "export", "--platform", "web", "--output-dir", folder], {
    // Vitest's NODE_ENV=test would make Babel build for tests.
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Exports the web app and serves it on loopback, unless APP_URL names one that is running. */
export default async function setUpBrowserTests(project: TestProject): Promise<(() => void) | undefined> {
  project.provide("chromiumPath", findChromium());
  if (process.env.APP_URL) {
    project.provide("appUrl", process.env.APP_URL);
    return undefined;
  }

  const folder = mkdtempSync(join(tmpdir(), "off-road-gps-web-"));
  exportApp(folder);
  const server = createServer(sirv(folder, { single: true, dotfiles: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  project.provide("appUrl", `http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  return () => {
    server.close();
    rmSync(folder, { recursive: true, force: true });
  };
}
