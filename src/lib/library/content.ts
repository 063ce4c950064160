import { ALERT_RADIUS_M } from "@/constants/alerts";
import { type LineMeasures, measureLine } from "@/lib/geo/polyline";
import { sketchOf } from "@/lib/sketch/sketch-path";
import type { LatLon, Polyline } from "@/types/geo";
import type { Route, SourceFile, Track, Trail, Waypoint } from "@/types/library";
import type { RoutePlan } from "@/types/plan";

export interface NewLine {
  kind: Trail["kind"];
  name: string;
  notes: string;
  line: Polyline;
}

/** What a file says of a waypoint. The library adds the rest. */
export type NewWaypoint = Omit<Waypoint, "id" | "photoFile" | "audioFile" | "trackId" | "sourceFile" | "visible">;

/** What one import adds to the library. */
export interface LibraryContent {
  lines: NewLine[];
  waypoints: NewWaypoint[];
}

export interface FinishedRecording {
  id: string;
  name: string;
  notes: string;
  createdAt: number;
  line: Polyline;
}

export function waypointWithDefaults(fields: LatLon & Partial<Waypoint>, id: string): Waypoint {
  return {
    id,
    name: "",
    category: "other",
    description: "",
    photoFile: null,
    audioFile: null,
    alertRadiusM: ALERT_RADIUS_M.default,
    alertOn: true,
    speedLimitKmh: null,
    trackId: null,
    sourceFile: null,
    visible: true,
    ...fields,
  };
}

function summaryOf(line: Polyline): LineMeasures & { sketch: string } {
  const measures = measureLine(line);
  return { ...measures, sketch: sketchOf(line, measures.bounds) };
}

export function recordedTrack({ line, ...labels }: FinishedRecording): Track {
  return { ...labels, ...summaryOf(line), kind: "track", source: "recorded", sourceFile: null, visible: true };
}

export function routeWithPlan({ line, ...labels }: FinishedRecording, plan: RoutePlan): Route {
  return { ...labels, ...summaryOf(line), kind: "route", plan, sourceFile: null, visible: true };
}

export function importedTrail(
  { kind, line, ...labels }: NewLine,
  id: string,
  createdAt: number,
  sourceFile: SourceFile,
): Trail {
  const summary = { id, createdAt, ...labels, ...summaryOf(line), sourceFile, visible: true };
  return kind === "track" ? { ...summary, kind, source: "imported" } : { ...summary, kind };
}

export function newestFirst(trails: Trail[]): Trail[] {
  return [...trails].sort((a, b) => b.createdAt - a.createdAt);
}
