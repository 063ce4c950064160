import { randomUUID } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { z } from "zod";

import { type RegionInfo, regionInfoSchema } from "@/lib/api/region";

import { OperatorError } from "../operator-error";

/** Raise it when anything in a region's folder changes so that this code would misread an older one. */
const FORMAT = 1;
/** In DATA_DIR it names the region that is served. In a region's folder it marks the build as unfinished. */
const MANIFEST = "region.json";
const REGIONS = "regions";
/** Begins the name of a server's mark in the folder of the region that it serves. */
const HELD = "held-";
/** An older mark was left by a killed server. */
const HOLD_MS = 5 * 60_000;

const manifestSchema = regionInfoSchema
  .omit({ satellite: true })
  .extend({ format: z.literal(FORMAT), folder: z.string().regex(/^[\w-]+$/) });

export type RegionFacts = Omit<RegionInfo, "satellite">;
export interface Region extends RegionFacts {
  /** An absolute path. */
  folder: string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null when there is none, or only a valley that can't be used and so may be generated again. */
export async function readRegion(dataDir: string): Promise<Region | null> {
  const file = join(dataDir, MANIFEST);
  if (!existsSync(file)) return null;
  const stored = parseJson(await readFile(file, "utf8"));
  const manifest = manifestSchema.safeParse(stored).data;
  const folder = manifest && join(dataDir, REGIONS, manifest.folder);
  if (folder && existsSync(folder)) return { ...manifest, folder };
  if (z.object({ madeUp: z.literal(true) }).safeParse(stored).success) return null;
  throw new OperatorError(
    `The region in ${dataDir} is damaged or was built by another version. Build it again with the region command.`,
  );
}

/** Lends a new folder that is marked as unfinished, and removes it afterwards unless its manifest was moved out. */
export async function inScratchFolder<Result>(
  dataDir: string,
  fill: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(join(dataDir, REGIONS), { recursive: true });
  const folder = await mkdtemp(join(dataDir, REGIONS, "region-"));
  await writeFile(join(folder, MANIFEST), "");
  try {
    return await fill(folder);
  } finally {
    if (existsSync(join(folder, MANIFEST))) await rm(folder, { recursive: true, force: true });
  }
}

/** Fills a new folder, then makes it the served region by one rename. Until then the old region stays as it was. */
export function replaceRegion(
  dataDir: string,
  facts: RegionFacts,
  fill: (folder: string) => Promise<void>,
): Promise<Region> {
  return inScratchFolder(dataDir, async (folder) => {
    const file = join(folder, MANIFEST);
    await fill(folder);
    if (!existsSync(file)) throw new OperatorError("A later build of a region took over from this one.");
    const manifest = { format: FORMAT, folder: basename(folder), ...facts };
    await writeFile(file, JSON.stringify(manifest, null, 2), { flush: true });
    await rename(file, join(dataDir, MANIFEST));
    return { ...facts, folder };
  });
}

async function regionFolders(dataDir: string, { finished }: { finished: boolean }): Promise<string[]> {
  const parent = join(dataDir, REGIONS);
  const folders = existsSync(parent) ? (await readdir(parent)).map((name) => join(parent, name)) : [];
  return folders.filter((folder) => existsSync(join(folder, MANIFEST)) !== finished);
}

/** Removes what killed builds left behind. */
export async function sweepUnfinishedRegions(dataDir: string): Promise<void> {
  for (const folder of await regionFolders(dataDir, { finished: false })) {
    await rm(join(folder, MANIFEST), { force: true });
    await rm(folder, { recursive: true, force: true });
  }
}

/** Marks a region as served until the returned function is called, since instances may share a DATA_DIR. */
export async function holdRegion({ folder }: Region): Promise<() => Promise<void>> {
  const mark = join(folder, HELD + randomUUID());
  // A folder that can't be written can't be swept either.
  const renew = (): Promise<void> => writeFile(mark, String(Date.now())).catch(() => {});
  await renew();
  const renewals = setInterval(renew, HOLD_MS / 5).unref();
  return () => {
    clearInterval(renewals);
    return rm(mark, { force: true }).catch(() => {});
  };
}

async function isHeld(folder: string): Promise<boolean> {
  const marks = (await readdir(folder)).filter((name) => name.startsWith(HELD));
  const stats = marks.map((name) => statSync(join(folder, name), { throwIfNoEntry: false }));
  return stats.some((mark) => mark && Date.now() - mark.mtimeMs < HOLD_MS);
}

/** Removes the replaced regions that no server holds. */
export async function sweepReplacedRegions(dataDir: string): Promise<void> {
  const folders = await regionFolders(dataDir, { finished: true });
  const newest = await readRegion(dataDir);
  for (const folder of folders) {
    if (folder !== newest?.folder && !(await isHeld(folder))) await rm(folder, { recursive: true, force: true });
  }
}
