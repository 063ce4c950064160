import type { TestProject } from "vitest/node";

import { exportWebApp } from "../../server/web/export-web";
import { startImageryProvider } from "../../test/support/imagery";
import { startTestServer } from "../../test/support/test-server";
import { findChromium } from "./chromium";

declare module "vitest" {
  interface ProvidedContext {
    appUrl: string;
    chromiumPath: string;
  }
}

/** Serves the exported web app from the real server on loopback, unless APP_URL names an app that is running. */
export default async function setUpBrowserTests(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  project.provide("chromiumPath", findChromium());
  if (process.env.APP_URL) {
    project.provide("appUrl", process.env.APP_URL);
    return undefined;
  }

  const webDir = exportWebApp();
  const imagery = await startImageryProvider();
  const server = await startTestServer({ WEB_DIR: webDir, SATELLITE_TILES: imagery.template });
  project.provide("appUrl", server.url);
  return async () => {
    await server.stop();
    imagery.stop();
  };
}
