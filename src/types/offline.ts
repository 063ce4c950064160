import type { GeoBox } from "./geo";
import type { BaseMap } from "./settings";

/** Each is how far the corridor reaches on either side of the line. */
export const CORRIDOR_WIDTHS_KM = [1, 2, 5, 10] as const;
export type CorridorWidthKm = (typeof CORRIDOR_WIDTHS_KM)[number];

/** One rectangle of a corridor. It never crosses the antimeridian. Its zooms are the map's, not a source's. */
export interface PackArea {
  bounds: GeoBox;
  minZoom: number;
  maxZoom: number;
}

/** What a corridor lacks: ground beyond the map's data, tiles that were not there, or a night style's own tiles. */
export const CORRIDOR_GAPS = ["outside", "holes", "night"] as const;
export type CorridorGap = (typeof CORRIDOR_GAPS)[number];

export type PackFault = "stalled" | "diskFull" | "moved" | "readdressed" | "unstorable" | "broken";

/** What is settled when the rider presses Download. It owes nothing to the trail from then on. */
export interface CorridorOrder {
  id: string;
  trailId: string;
  name: string;
  widthKm: CorridorWidthKm;
  style: BaseMap;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The map's data at that time. */
  dataBounds: GeoBox;
  estimateBytes: number;
  gap: CorridorGap | null;
  /** The addresses that its tiles are stored under. Absent until its download starts. */
  tileTemplates?: string[];
}

export interface Corridor extends CorridorOrder {
  /** Null where both the file and the pack were lost. */
  areas: (PackArea | null)[];
  /** "partial" is finished, but with a gap. */
  state: "queued" | "downloading" | "ready" | "partial" | "failed";
  fault: PackFault | null;
  /** 0 to 1. */
  progress: number;
  sizeBytes: number;
}
