import { z } from "zod";

import { NO_CLIMB } from "@/lib/geo/ascent";
import { measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { Polyline } from "@/types/geo";

import { type LogEntry, NEW_RECORDER, type Recorder } from "./recorder";

export type { LogEntry };

// The log is a header line, then a JSON array for each entry. A line that was cut short lacks its closing bracket, so
// it never parses, and each line brings its own leading newline, so it cannot spoil the next.
// Version 2 ends each array with a checksum, as text. A log that version 1 began can hold rows of both kinds.
const VERSION = 2;
const headerSchema = z.object({ recordingLog: z.literal([1, VERSION]), id: z.string(), startedAt: z.number() });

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

const oneNumber = new Float64Array(1);
const itsWords = new Int32Array(oneNumber.buffer);

/** One changed digit would otherwise be a point far off the ride. What JSON can't carry counts as 0. */
function checksumOf(row: readonly Unknown[]): string {
  let sum = 0;
  for (const value of row) {
    oneNumber[0] = value && Number.isFinite(value) ? value : 0;
    sum = (sum * 961 + itsWords[0] * 31 + itsWords[1]) | 0;
  }
  return (sum >>> 0).toString(36);
}

/** Safe to append after a torn line, and to append again after a write that failed. */
export function encodeEntries(entries: readonly LogEntry[]): string {
  return entries
    .map(rowOf)
    .map((row) => `\n${JSON.stringify([...row, checksumOf(row)])}`)
    .join("");
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Takes the checksum off the array. */
function wholeRow(value: unknown): Row | null {
  if (!Array.isArray(value) || typeof value[0] !== "number") return null;
  const checksum: unknown = typeof value[value.length - 1] === "string" ? value.pop() : null;
  if (value.length !== 5 && value.length !== 12) return null;
  return checksum === null || checksum === checksumOf(value) ? (value as Row) : null;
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
  const rows = values.map(wholeRow).filter((row) => row !== null);
  for (const row of rows.sort((a, b) => a[0] - b[0])) {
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
