import { z } from "zod";

import { NO_CLIMB } from "@/lib/geo/ascent";
import { measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { Polyline } from "@/types/geo";

import { type LogEntry, NEW_RECORDER, type Recorder } from "./recorder";

export type { LogEntry };

// The log is a header line, then a JSON array for each entry. A line that was cut short lacks its closing bracket, so
// it never parses, and each line brings its own leading newline, so it cannot spoil the next.
const VERSION = 1;
const headerSchema = z.object({ recordingLog: z.literal(VERSION), id: z.string(), startedAt: z.number() });

type Unknown = number | null;
type GaugeRow = [serial: number, elapsedSec: number, movingSec: number, maxSpeedMps: number, altM: Unknown];
type PointRow = [
  segment: number,
  lat: number,
  lon: number,
  altM: Unknown,
  at: number,
  speedMps: Unknown,
  accuracyM: number,
];
type Row = GaugeRow | [...GaugeRow, ...PointRow];

export interface RestoredRecording {
  id: string;
  startedAt: number;
  recorder: Recorder;
  line: Polyline;
  /** Less than the recorder's serial when entries have been lost. */
  entryCount: number;
}

export function isNewerLog(text: string): boolean {
  return Number(/"recordingLog":(\d+)/.exec(text)?.[1]) > VERSION;
}

export function logHeader({ id, startedAt }: { id: string; startedAt: number }): string {
  return `\n${JSON.stringify({ recordingLog: VERSION, id, startedAt })}`;
}

function rowOf(entry: LogEntry): Row {
  const { elapsedSec, movingSec, maxSpeedMps, altM } = entry.gauges;
  const gauges: GaugeRow = [entry.serial, elapsedSec, movingSec, maxSpeedMps, altM];
  if (entry.type !== "point") return gauges;
  return [...gauges, entry.segment, entry.lat, entry.lon, entry.altM, entry.at, entry.speedMps, entry.accuracyM];
}

/** Safe to append after a torn line, and to append again after a write that failed. */
export function encodeEntries(entries: readonly LogEntry[]): string {
  return entries.map((entry) => `\n${JSON.stringify(rowOf(entry))}`).join("");
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

function isRow(value: unknown): value is Row {
  return Array.isArray(value) && (value.length === 5 || value.length === 12) && typeof value[0] === "number";
}

/** The recording as it stood at its last whole entry, paused. Null when the log has no header. */
export function readLog(text: string): RestoredRecording | null {
  const values = text.split("\n").filter(Boolean).map(parseLine);
  const header = values
    .filter((value) => !Array.isArray(value))
    .flatMap((value) => headerSchema.safeParse(value).data ?? [])[0];
  if (!header) return null;

  const builder = new PolylineBuilder();
  let last: Row = [0, 0, 0, 0, null];
  let segment = 0;
  let entryCount = 0;
  for (const row of values.filter(isRow).sort((a, b) => a[0] - b[0])) {
    if (row[0] === last[0]) continue;
    last = row;
    entryCount++;
    if (row.length === 5) continue;
    if (row[5] !== segment) builder.endSegment();
    segment = row[5];
    builder.add(row[6], row[7], row[8] ?? NaN, row[9], row[10] ?? NaN, row[11]);
  }

  const line = builder.build();
  const [serial, elapsedSec, movingSec, maxSpeedMps, altM] = last;
  const { distanceM, ascentM } = builder.count > 0 ? measureLine(line) : NEW_RECORDER.figures;
  const gauges = { elapsedSec, movingSec, maxSpeedMps, altM, speedMps: 0 };
  const figures = { ...gauges, distanceM, ascentM, points: builder.count, segments: line.segmentStarts.length };
  const recorder = { ...NEW_RECORDER, serial, figures, climb: { ...NO_CLIMB, ascentM } };
  return { id: header.id, startedAt: header.startedAt, recorder, line, entryCount };
}
