import { existsSync, statSync } from "node:fs";
import { basename, join } from "node:path";

import type { Config } from "../config";
import { OperatorError } from "../operator-error";
import { boxesMeet } from "./box";
import { buildRegion } from "./build-region";
import { download } from "./download";
import type { Elevation, OsmData } from "./osm-data";
import { readElevation } from "./read-elevation";
import { readPbf } from "./read-pbf";
import { inScratchFolder, sweepUnfinishedRegions } from "./region-store";

export const REGION_USAGE = "region FILE_OR_URL [--elevation FILE…]";

const isUrl = (source: string): boolean => /^https?:\/\//i.test(source) && URL.canParse(source);

function readArguments(args: string[]): { source: string; elevationFiles: string[] } {
  const [source, flag, ...rest] = args.flatMap((arg) => arg.split(/(?<=^--elevation)=/));
  const elevationFiles = rest.filter((arg) => arg !== "--elevation");
  const wellFormed = flag === undefined || (flag === "--elevation" && elevationFiles.length > 0);
  if (!source || source.startsWith("-") || !wellFormed) throw new OperatorError(`Usage: ${REGION_USAGE}`);
  for (const file of isUrl(source) ? elevationFiles : [source, ...elevationFiles]) {
    if (!existsSync(file) || !statSync(file).isFile()) throw new OperatorError(`There is no file at ${file}.`);
  }
  return { source, elevationFiles };
}

async function readExtract(source: string, dataDir: string): Promise<OsmData> {
  if (!isUrl(source)) return readPbf(source);
  return inScratchFolder(dataDir, async (folder) => {
    const file = join(folder, "extract.osm.pbf");
    await download(source, file, console.log);
    return readPbf(file);
  });
}

async function readHeights(files: string[]): Promise<Elevation | null> {
  if (files.length === 0) return null;
  console.log("Reading the elevation");
  return readElevation(files);
}

/** The `region` command: builds an OSM extract into DATA_DIR, in place of the region that is there. */
export async function addRegion(args: string[], { DATA_DIR }: Config): Promise<void> {
  const { source, elevationFiles } = readArguments(args);
  const fileName = basename(isUrl(source) ? new URL(source).pathname : source);
  await sweepUnfinishedRegions(DATA_DIR);

  const elevation = await readHeights(elevationFiles);
  console.log(`Reading ${fileName}`);
  const osm = await readExtract(source, DATA_DIR);
  if (elevation && !boxesMeet(elevation.bounds, osm.bounds)) {
    throw new OperatorError("The elevation files cover no part of the extract.");
  }

  const name = fileName.replace(/(-latest)?(\.osm)?\.pbf$/i, "") || "region";
  await buildRegion(DATA_DIR, { name, madeUp: false, osm, elevation }, console.log);
  console.log(`Built ${name} in ${DATA_DIR}. If the server is running, restart it to serve the new region.`);
}
