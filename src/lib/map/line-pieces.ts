import { lineString } from "@turf/helpers";
import type { Position } from "geojson";
import simplify from "simplify-js";

import { segmentRanges } from "@/lib/geo/polyline";
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from "@/lib/geo/sphere";
import type { Polyline } from "@/types/geo";

import { joinFeatures, positionAt } from "./shapes";

/** The points from `first` to `last`, both included. Within a segment, a piece starts where the one before ends. */
export interface Piece {
  first: number;
  last: number;
}

/** Lets the screen draw between batches of work. Resolves false once the work is no longer wanted. */
export type Breather = () => Promise<boolean>;

const POINTS_PER_BATCH = 4000;

/** Cuts a line wherever `isFull` says. No piece spans a gap between segments, and a lone point makes none. */
export function cutLine(line: Polyline, isFull: (first: number, last: number) => boolean): Piece[] {
  const pieces: Piece[] = [];
  for (const [start, end] of segmentRanges(line)) {
    let first = start;
    for (let last = start + 1; last < end; last++) {
      if (last < end - 1 && !isFull(first, last)) continue;
      pieces.push({ first, last });
      first = last;
    }
  }
  return pieces;
}

function simplifyPiece({ lat, lon }: Polyline, { first, last }: Piece, toleranceM: number): Position[] {
  const squeeze = Math.cos(lat[first] * RADIANS_PER_DEGREE);
  const points: { x: number; y: number }[] = [];
  let unbrokenLon = lon[first];
  for (let i = first; i <= last; i++) {
    unbrokenLon += wrapDegrees(lon[i] - unbrokenLon);
    points.push({ x: unbrokenLon * squeeze, y: lat[i] });
  }
  return simplify(points, toleranceM / METRES_PER_DEGREE).map(({ x, y }) => positionAt(y, x / squeeze));
}

/** One feature's text for each piece, numbered by `piece`, or null when the work was called off. */
export async function writePieces(
  line: Polyline,
  pieces: Piece[],
  toleranceM: number,
  breathe: Breather,
): Promise<string[] | null> {
  const texts: string[] = [];
  let batch = 0;
  for (const [index, piece] of pieces.entries()) {
    texts.push(JSON.stringify(lineString(simplifyPiece(line, piece, toleranceM), { piece: index })));
    batch += piece.last - piece.first;
    if (batch < POINTS_PER_BATCH) continue;
    if (!(await breathe())) return null;
    batch = 0;
  }
  return texts;
}

const writtenTraces = new WeakMap<Position[], string>();

/** Each piece of a recording is written out once, however long the ride goes on. */
export function writeTrace(pieces: Position[][]): string {
  return joinFeatures(
    pieces
      .filter((piece) => piece.length > 1)
      .map((piece) => {
        const text = writtenTraces.get(piece) ?? JSON.stringify(lineString(piece));
        writtenTraces.set(piece, text);
        return text;
      }),
  );
}
