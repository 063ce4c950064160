import type { GeoBox, LatLon } from "./geo";
import type { RoutePlan } from "./plan";

export const WAYPOINT_CATEGORIES = ["danger", "washout", "speedLimit", "fuel", "camp", "other", "voice"] as const;
export type WaypointCategory = (typeof WAYPOINT_CATEGORIES)[number];

/** The GPX file that an item came from. Items of one import share its id. */
export interface SourceFile {
  id: string;
  name: string;
}

export interface Waypoint extends LatLon {
  id: string;
  /** Plain text; empty when the waypoint is unnamed. */
  name: string;
  category: WaypointCategory;
  /** Plain text. */
  description: string;
  /** Names relative to the app's own folder, whose path can change on update. */
  photoFile: string | null;
  audioFile: string | null;
  alertRadiusM: number;
  alertOn: boolean;
  speedLimitKmh: number | null;
  /** The track or route that it came with, or was marked on. */
  trackId: string | null;
  /** Null when the rider made it. */
  sourceFile: SourceFile | null;
  visible: boolean;
}

/** What the Library knows of a line without loading its points. */
interface LineSummary {
  id: string;
  name: string;
  notes: string;
  /** Epoch milliseconds. */
  createdAt: number;
  distanceM: number;
  ascentM: number;
  pointCount: number;
  segmentCount: number;
  bounds: GeoBox;
  /** Its shape in about 100 characters, for a thumbnail. */
  sketch: string;
  sourceFile: SourceFile | null;
  visible: boolean;
}

export interface Track extends LineSummary {
  kind: "track";
  source: "imported" | "recorded";
}

export interface Route extends LineSummary {
  kind: "route";
  /** Only on a route that was planned in the app. */
  plan?: RoutePlan;
}

/** Anything that can be followed. */
export type Trail = Track | Route;
