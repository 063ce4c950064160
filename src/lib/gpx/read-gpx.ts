import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { translator } from "@/i18n/translator";
import type { LibraryContent, NewWaypoint } from "@/lib/library/content";

import { planBatches } from "./batches";
import { GpxCollector } from "./collector";
import { withoutGpxEnding } from "./file-name";
import { GpxError } from "./gpx-error";
import { checkFileSize } from "./limits";
import { readWaypoint } from "./read-waypoint";
import { XmlBatchReader } from "./xml-batch-reader";

export interface GpxContent extends LibraryContent {
  warnings: string[];
}

export interface ReadOptions {
  /** 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  /** Awaited between batches, to let the screen draw. */
  pause?: () => Promise<void>;
}

const WAYPOINTS_PER_PAUSE = 100;

function malformedFrom(text: string, offset: number): GpxError {
  return new GpxError(translator.t("importing.refused.malformed", { line: text.slice(0, offset).split("\n").length }));
}

function warningsOf({ skippedPoints, unclearTime }: GpxCollector, cutOff: boolean): string[] {
  const warnings: string[] = [];
  if (cutOff) warnings.push(translator.t("importing.warning.cutOff"));
  if (skippedPoints > 0) warnings.push(translator.t("importing.warning.skipped", { count: skippedPoints }));
  if (unclearTime) warnings.push(translator.t("importing.warning.unclearTime", { example: unclearTime }));
  return warnings;
}

/** Throws a GpxError for a file that is refused, and a plain Error once `signal` aborts. */
export async function readGpx(bytes: Uint8Array, fileName: string, options: ReadOptions = {}): Promise<GpxContent> {
  async function breathe(): Promise<void> {
    await options.pause?.();
    if (options.signal?.aborted) throw new Error("The import was cancelled");
  }

  checkFileSize(bytes.length);
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" })).decode(bytes);
  await breathe();
  const { cuts, cutOff } = await planBatches(text, breathe);

  const reader = new XmlBatchReader();
  const found = new GpxCollector();
  for (let i = 1; i < cuts.length; i++) {
    try {
      found.take(reader.read(text.slice(cuts[i - 1], cuts[i])));
    } catch (error) {
      throw error instanceof GpxError ? error : malformedFrom(text, cuts[i - 1]);
    }
    options.onProgress?.(cuts[i] / cuts[cuts.length - 1]);
    await breathe();
  }
  found.endLine();

  const waypoints: NewWaypoint[] = [];
  for (const [i, wpt] of found.waypoints.entries()) {
    const waypoint = readWaypoint(wpt, found.statute, found.labels);
    if (waypoint) waypoints.push(waypoint);
    else found.skippedPoints++;
    if (i % WAYPOINTS_PER_PAUSE === 0) await breathe();
  }
  if (found.lines.length + waypoints.length === 0) throw new GpxError(translator.t("importing.refused.empty"));

  const fileTitle = withoutGpxEnding(fileName);
  const lines = found.lines.map((line) => ({ ...line, name: line.name || fileTitle }));
  return { lines, waypoints, warnings: warningsOf(found, cutOff) };
}
