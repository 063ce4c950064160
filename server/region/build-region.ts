import { writeStations } from "../fuel/stations";
import { OperatorError } from "../operator-error";
import { buildGraphs, hasGraphs } from "../routing/build-graphs";
import { readNetwork } from "../routing/network";
import { loadValhalla } from "../routing/valhalla";
import { writePlaces } from "../search/places";
import { buildTiles } from "../tiles/build-tiles";
import { generateValley } from "../valley/valley";
import type { Elevation, OsmData } from "./osm-data";
import { readRegion, type Region, replaceRegion } from "./region-store";

export type Progress = (line: string) => void;

export interface RegionSource {
  name: string;
  madeUp: boolean;
  osm: OsmData;
  elevation: Elevation | null;
}

async function buildRouting(osm: OsmData, folder: string, progress: Progress): Promise<void> {
  const network = readNetwork(osm);
  if (network.ways.length === 0) throw new OperatorError("The extract has no road or track that is open to cars.");
  const valhalla = loadValhalla();
  if (!valhalla) return progress("Valhalla can't be loaded on this machine, so this region will have no routing.");
  progress(`Building three routing graphs from ${network.ways.length} open ways`);
  await buildGraphs(valhalla, network, folder);
}

export function buildRegion(dataDir: string, source: RegionSource, progress: Progress): Promise<Region> {
  const { name, madeUp, osm, elevation } = source;
  const facts = { name, madeUp, bounds: osm.bounds, hasElevation: !!elevation, builtAt: new Date().toISOString() };
  return replaceRegion(dataDir, facts, async (folder) => {
    await buildRouting(osm, folder, progress);
    progress(`Listed ${await writePlaces(osm, folder)} places to search`);
    progress(`Listed ${await writeStations(osm, madeUp ? "made up" : "OpenStreetMap", folder)} fuel stations`);
    await buildTiles(osm, elevation, folder, progress);
  });
}

/** The region to serve: the one that was added, else the valley, which is generated on first use and when Valhalla arrives. */
export async function openRegion(dataDir: string, progress: Progress): Promise<Region> {
  const stored = await readRegion(dataDir);
  if (stored && (!stored.madeUp || hasGraphs(stored.folder) || !loadValhalla())) return stored;
  progress("No region has been added, so a made-up valley is being generated.");
  return buildRegion(dataDir, { name: "Made-up valley", madeUp: true, ...generateValley() }, () => {});
}
