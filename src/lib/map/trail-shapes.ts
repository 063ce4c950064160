import { metresBetween, wrapDegrees } from "@/lib/geo/sphere";
import type { GeoBox, LatLon, Polyline } from "@/types/geo";
import type { Trail } from "@/types/library";

import { type Breather, cutLine, writePieces } from "./line-pieces";
import { joinFeatures } from "./shapes";

/** So many trails, the nearest to the view, are drawn in full. The rest share a budget of points. */
const DETAILED_TRAILS = 12;
const DETAILED_POINTS = 65_536;
const SHARED_POINTS = 262_144;
const PIECE_POINTS = 2000;
const FINEST_M = 1;

export interface TrailDetail {
  id: string;
  toleranceM: number;
}

/** What has been written of each trail, kept between drawings. */
export type TrailTexts = Map<string, { toleranceM: number; text: string }>;

interface TrailDrawing {
  texts: TrailTexts;
  loadLine: (id: string) => Promise<Polyline>;
  breathe: Breather;
  show: (geoJson: string) => void;
}

function metresToBox(from: LatLon, [west, south, east, north]: GeoBox): number {
  const middle = (west + east) / 2;
  const lon = Math.min(east, Math.max(west, middle + wrapDegrees(from.lon - middle)));
  return metresBetween(from, { lat: Math.min(north, Math.max(south, from.lat)), lon });
}

/** The ids of the trails to draw in full, sorted so that the same trails give the same list. */
export function nearestTrails(trails: Trail[], focus: LatLon): string[] {
  return trails
    .map(({ id, bounds }) => ({ id, awayM: metresToBox(focus, bounds) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, DETAILED_TRAILS)
    .map(({ id }) => id)
    .sort();
}

/** How finely to draw each trail, the nearest first. */
export function planTrails(trails: Trail[], nearestIds: string[]): TrailDetail[] {
  // A power of two, so that showing one more trail seldom changes the others.
  const share = Math.min(DETAILED_POINTS, SHARED_POINTS / 2 ** Math.ceil(Math.log2(trails.length)));
  // Kept points are at least the tolerance apart, so no trail can pass its budget.
  const within = (points: number) => (trail: Trail) => ({
    id: trail.id,
    toleranceM: Math.max(FINEST_M, trail.distanceM / points),
  });
  return [
    ...trails.filter(({ id }) => nearestIds.includes(id)).map(within(DETAILED_POINTS)),
    ...trails.filter(({ id }) => !nearestIds.includes(id)).map(within(share)),
  ];
}

/**
 * Loads one trail at a time and keeps only its simplified text. Shows the result after 1, 2, 4, 8… trails, so that all
 * the showings together cost twice the last. Gives the ids of the trails that could not be read.
 */
export async function drawTrails(
  plan: TrailDetail[],
  { texts, loadLine, breathe, show }: TrailDrawing,
): Promise<string[]> {
  const wanted = new Set(plan.map(({ id }) => id));
  for (const id of texts.keys()) if (!wanted.has(id)) texts.delete(id);
  const showAll = (): void => show(joinFeatures(Array.from(texts.values(), ({ text }) => text).filter(Boolean)));

  const unread: string[] = [];
  let written = 0;
  let nextShowing = Math.max(1, texts.size);
  for (const { id, toleranceM } of plan) {
    if (texts.get(id)?.toleranceM === toleranceM) continue;
    const line = await loadLine(id).catch(() => null);
    if (!line) unread.push(id);
    const pieces = line && cutLine(line, (first, last) => last - first >= PIECE_POINTS);
    const features = pieces ? await writePieces(line, pieces, toleranceM, breathe) : [];
    if (!features || !(await breathe())) return [];
    texts.set(id, { toleranceM, text: features.join(",") });
    if (++written < nextShowing) continue;
    nextShowing *= 2;
    showAll();
  }
  showAll();
  return unread;
}
