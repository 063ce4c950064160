import { create } from "zustand";

import { translator } from "@/i18n/translator";
import { refusalText } from "@/lib/gpx/gpx-error";
import { checkFileSize } from "@/lib/gpx/limits";
import { type GpxContent, readGpx } from "@/lib/gpx/read-gpx";
import { tooSmallToStop, widenToStop } from "@/lib/gpx/stopping";
import type { IncomingFile } from "@/services/gpx-picker";
import { createPacer } from "@/services/pacer";
import { createQueue } from "@/lib/async/queue";
import { newId } from "@/services/new-id";
import type { Trail } from "@/types/library";

import { addImport } from "./library-store";

export interface ImportPreview {
  key: string;
  fileName: string;
  /** Why the file was refused, or why its save failed. A failed save can be confirmed again. */
  error: string | null;
  warnings: string[];
  tracks: number;
  routes: number;
  points: number;
  waypoints: number;
  /** Hazards whose radius is too small to stop in. */
  narrowHazards: number;
  widen: boolean;
}

export interface ImportOutcome {
  trails: Trail[];
  waypointCount: number;
  /** Files whose save failed. They stay in review. */
  failed: number;
}

interface ImportState {
  phase: "idle" | "reading" | "review" | "saving";
  /** 0 to 1, of the reading or the saving. */
  progress: number;
  files: ImportPreview[];
}

const IDLE: ImportState = { phase: "idle", progress: 0, files: [] };
const NO_CONTENT: GpxContent = { lines: [], waypoints: [], warnings: [] };

export const useImportStore = create<ImportState>(() => IDLE);
const { getState, setState } = useImportStore;

const contents = new Map<string, GpxContent>();
const origins = new Set<string>();
let inTurn = createQueue();
let cancellation = new AbortController();
let reading = { done: 0, total: 0 };

function previewOf(fileName: string, { lines, waypoints, warnings }: GpxContent, error: string | null): ImportPreview {
  const tracks = lines.filter(({ kind }) => kind === "track").length;
  return {
    key: newId(),
    fileName,
    error,
    warnings,
    tracks,
    routes: lines.length - tracks,
    points: lines.reduce((total, { line }) => total + line.lat.length, 0),
    waypoints: waypoints.length,
    narrowHazards: waypoints.filter(tooSmallToStop).length,
    widen: false,
  };
}

/** Moves in whole percents, so that the screen does not redraw for every batch of points. */
function showReading(shareOfFile: number): void {
  const progress = Math.floor((100 * (reading.done + shareOfFile)) / reading.total) / 100;
  if (progress !== getState().progress || getState().phase !== "reading") setState({ phase: "reading", progress });
}

async function readFile(file: IncomingFile, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  showReading(0);
  let content = NO_CONTENT;
  let error: string | null = null;
  try {
    checkFileSize(file.sizeBytes ?? 0);
    const onProgress = (share: number): void => (signal.aborted ? undefined : showReading(share));
    content = await readGpx(await file.read(), file.name, { signal, pause: createPacer(), onProgress });
  } catch (cause) {
    error = refusalText(cause);
  }
  if (signal.aborted) return;
  const preview = previewOf(file.name, content, error);
  if (error === null) contents.set(preview.key, content);
  setState(({ files }) => ({ files: [...files, preview] }));
  if (++reading.done < reading.total) return;
  reading = { done: 0, total: 0 };
  setState({ phase: "review", progress: 1 });
}

/** Adds to an import under way, but no file twice. Never rejects: each file succeeds or fails alone, in its preview. */
export async function startImport(incoming: IncomingFile[]): Promise<void> {
  if (getState().phase === "idle") origins.clear();
  const files = incoming.filter(({ origin }) => origin === undefined || (!origins.has(origin) && origins.add(origin)));
  if (files.length === 0) return;
  const { signal } = cancellation;
  reading.total += files.length;
  if (getState().phase !== "saving") showReading(0);
  await Promise.all(files.map((file) => inTurn(() => readFile(file, signal))));
}

export function setWiden(key: string, widen: boolean): void {
  setState(({ files }) => ({ files: files.map((file) => (file.key === key ? { ...file, widen } : file)) }));
}

/** While saving, the file in hand is still stored whole, and the rest are not. */
export function cancelImport(): void {
  cancellation.abort();
  cancellation = new AbortController();
  // A file from a cloud drive may never finish reading, and must not hold up the next import.
  inTurn = createQueue();
  reading = { done: 0, total: 0 };
  contents.clear();
  setState(IDLE);
}

async function saveFiles(files: ImportPreview[], signal: AbortSignal): Promise<ImportOutcome> {
  let trails: Trail[] = [];
  let waypointCount = 0;
  const unsaved: ImportPreview[] = [];
  for (const [i, file] of files.entries()) {
    const content = contents.get(file.key);
    if (!content) continue;
    setState({ progress: i / files.length });
    const waypoints = file.widen ? content.waypoints.map(widenToStop) : content.waypoints;
    try {
      trails = trails.concat((await addImport({ ...content, waypoints }, file.fileName)).trails);
      waypointCount += waypoints.length;
      contents.delete(file.key);
    } catch {
      unsaved.push({ ...file, error: translator.t("importing.refused.unsaved") });
    }
  }
  if (!signal.aborted) setState(unsaved.length > 0 ? { phase: "review", progress: 1, files: unsaved } : IDLE);
  return { trails, waypointCount, failed: unsaved.length };
}

/** Adds nothing unless the import is in review, so a double tap does no harm. */
export async function confirmImport(): Promise<ImportOutcome> {
  const { phase, files } = getState();
  if (phase !== "review") return { trails: [], waypointCount: 0, failed: 0 };
  const { signal } = cancellation;
  setState({ phase: "saving", progress: 0 });
  return inTurn(() => saveFiles(files, signal));
}
