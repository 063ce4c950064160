import { execFile } from "node:child_process";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";

import { ROUTE_PROFILES, type RouteProfile } from "@/lib/api/route";

import { OperatorError } from "../operator-error";
import { graphXml } from "./graph-xml";
import type { Network } from "./network";
import type { Valhalla } from "./valhalla";
import { valhallaConfig } from "./valhalla-config";

export function graphFolder(regionFolder: string, profile: RouteProfile): string {
  return join(regionFolder, "routing", profile);
}

export function hasGraphs(regionFolder: string): boolean {
  return existsSync(graphFolder(regionFolder, "fastest"));
}

async function buildGraph(valhalla: Valhalla, network: Network, profile: RouteProfile, folder: string): Promise<void> {
  const source = `${folder}.osm`;
  await mkdir(folder, { recursive: true });
  await pipeline(graphXml(network, profile), createWriteStream(source, { highWaterMark: 2 ** 20 }));
  const config = JSON.stringify(valhallaConfig(folder));
  await promisify(execFile)(valhalla.builder, ["--inline-config", config, source], { cwd: folder }).catch(
    ({ stderr, signal, code }: { stderr?: string; signal?: string; code?: number | string }) => {
      throw new OperatorError(`Valhalla failed to build the ${profile} graph (${signal ?? code}). ${stderr ?? ""}`);
    },
  );
  await rm(source);
}

/** Builds one graph for each profile, side by side. No builder is still writing when this rejects. */
export async function buildGraphs(valhalla: Valhalla, network: Network, regionFolder: string): Promise<void> {
  const builds = ROUTE_PROFILES.map((profile) =>
    buildGraph(valhalla, network, profile, graphFolder(regionFolder, profile)),
  );
  await Promise.allSettled(builds);
  await Promise.all(builds);
}
