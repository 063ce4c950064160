import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";

import { measureLine } from "@/lib/geo/polyline";
import { refusalText } from "@/lib/gpx/gpx-error";
import { checkFileSize } from "@/lib/gpx/limits";
import { type GpxContent, readGpx } from "@/lib/gpx/read-gpx";

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export async function importFile(file: string): Promise<GpxContent> {
  checkFileSize((await stat(file)).size);
  return readGpx(await readFile(file), basename(file));
}

async function reportOn(file: string): Promise<object> {
  const { lines, waypoints, warnings } = await importFile(file);
  const [tracks, routes] = ["track", "route"].map((wanted) =>
    lines.filter(({ kind }) => kind === wanted).map(({ line }) => measureLine(line)),
  );
  return {
    tracks: tracks.length,
    routes: routes.length,
    trackPoints: sum(tracks.map(({ pointCount }) => pointCount)),
    routePoints: sum(routes.map(({ pointCount }) => pointCount)),
    trackDistanceM: sum(tracks.map(({ distanceM }) => distanceM)),
    warnings,
    waypoints,
  };
}

/** Prints a line of JSON for each file: what the app would import from it, or why it would refuse. */
export async function inspect(files: string[]): Promise<void> {
  for (const file of files) {
    const report = await reportOn(file).catch((error: unknown) => ({ error: refusalText(error) }));
    console.log(JSON.stringify({ file, ...report }));
  }
}
