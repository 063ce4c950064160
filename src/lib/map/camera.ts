import { headingBetween, metresBetween, wrapDegrees } from "@/lib/geo/sphere";
import type { Fix, GeoBox, LatLon } from "@/types/geo";

export type MapTarget = { bounds: GeoBox } | (LatLon & { zoom?: number });

/** In dp from the map's top: the panels cover what is above `top`, and the `bottom` below `top + height`. */
export interface Clearance {
  top: number;
  height: number;
  bottom: number;
}

export type CameraMove = {
  bearing: number;
  padding: { top: number; right: number; bottom: number; left: number };
  durationMs: number;
} & ({ center: [lon: number, lat: number]; zoom: number } | { bounds: GeoBox });

/** Where the rider is and which way they last travelled. */
export interface Pose {
  fix: Fix;
  headingDeg: number | null;
  /** Where the heading was last taken. */
  headedAt: LatLon;
}

/** Shows a default alert radius whole on a small phone. */
const RIDE_ZOOM = 14.5;
const LEAST_RIDE_ZOOM = 11;
/** Just under the time between fixes, so that the map glides. */
const GLIDE_MS = 900;
const MARGIN_DP = 44;
const BUTTON_COLUMN_DP = 80;
const LEAST_SPAN_DEG = 0.004;
/** Slower than this, or over a shorter way, a GPS heading is noise. */
const HEADING_SPEED_MPS = 1;
const HEADING_BASE_M = 10;

/** Keeps the last heading at a standstill, and takes it from the path when the phone gives none. */
export function nextPose(pose: Pose | null, fix: Fix): Pose {
  if (fix.headingDeg !== null && (fix.speedMps ?? 0) >= HEADING_SPEED_MPS) {
    return { fix, headingDeg: fix.headingDeg, headedAt: fix };
  }
  if (!pose) return { fix, headingDeg: null, headedAt: fix };
  if (metresBetween(pose.headedAt, fix) < Math.max(HEADING_BASE_M, fix.accuracyM)) return { ...pose, fix };
  return { fix, headingDeg: headingBetween(pose.headedAt, fix), headedAt: fix };
}

/** The rider's own zoom is kept, unless it is too far out to ride by. */
export function zoomToRideAt(zoom: number): number {
  return zoom < LEAST_RIDE_ZOOM ? RIDE_ZOOM : zoom;
}

/** Course up, the rider sits low in the clear part, so that most of it shows the way ahead. */
export function moveToRider({ fix, headingDeg }: Pose, zoom: number, courseUp: boolean, clear: Clearance): CameraMove {
  return {
    center: [fix.lon, fix.lat],
    zoom,
    bearing: courseUp ? (headingDeg ?? 0) : 0,
    padding: {
      top: clear.top + (courseUp ? Math.round(clear.height / 2) : 0),
      bottom: clear.bottom,
      left: 0,
      right: 0,
    },
    durationMs: GLIDE_MS,
  };
}

function widened(low: number, high: number): [number, number] {
  const extra = Math.max(0, LEAST_SPAN_DEG - (high - low)) / 2;
  return [low - extra, high + extra];
}

export function moveToTarget(target: MapTarget, clear: Clearance): CameraMove {
  const margin = Math.min(MARGIN_DP, Math.floor(clear.height / 4));
  const padding = { top: clear.top + margin, bottom: clear.bottom + margin, left: MARGIN_DP, right: MARGIN_DP };
  const still = { bearing: 0, padding, durationMs: 0 };
  if (!("bounds" in target)) return { ...still, center: [target.lon, target.lat], zoom: target.zoom ?? RIDE_ZOOM };
  const [west, east] = widened(target.bounds[0], target.bounds[2]);
  const [south, north] = widened(target.bounds[1], target.bounds[3]);
  return {
    ...still,
    padding: { ...padding, right: BUTTON_COLUMN_DP },
    bounds: [west, Math.max(-85, south), east, Math.min(85, north)],
  };
}

/** The box around them all, the short way round the globe. */
export function boxAround(boxes: GeoBox[]): GeoBox | null {
  if (boxes.length === 0) return null;
  const firstWest = boxes[0][0];
  return boxes.reduce((all, [west, south, east, north]) => {
    const turn = wrapDegrees(west - firstWest) - (west - firstWest);
    return [
      Math.min(all[0], west + turn),
      Math.min(all[1], south),
      Math.max(all[2], east + turn),
      Math.max(all[3], north),
    ];
  });
}
