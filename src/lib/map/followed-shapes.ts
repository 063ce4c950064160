import { lineString } from "@turf/helpers";

import type { FollowedLine, FollowProgress } from "@/types/ride";

import { type Breather, cutLine, type Piece, writePieces } from "./line-pieces";
import { joinFeatures, NO_FEATURES, positionNear, spotAt, writeFeatures } from "./shapes";

// The whole line goes to the map once, in numbered pieces. A fix redraws only the piece that the rider is on.
const PIECE_POINTS = 200;
const PIECE_M = 1000;
const TOLERANCE_M = 0.5;

export function cutFollowed({ line, alongM }: FollowedLine): Piece[] {
  return cutLine(line, (first, last) => last - first >= PIECE_POINTS || alongM[last] - alongM[first] >= PIECE_M);
}

export async function writeFollowed(
  { line }: FollowedLine,
  pieces: Piece[],
  breathe: Breather,
): Promise<string | null> {
  const texts = await writePieces(line, pieces, TOLERANCE_M, breathe);
  const end = line.lat.length - 1;
  const finish = spotAt({ lat: line.lat[end], lon: line.lon[end] }, { image: "finish", piece: -1 });
  return texts && joinFeatures([...texts, JSON.stringify(finish)]);
}

/** The number of the piece that holds `doneM`. */
export function pieceAt({ alongM }: FollowedLine, pieces: Piece[], doneM: number): number {
  let [low, high] = [0, pieces.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (alongM[pieces[middle].last] > doneM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** What is still to ride of the piece that the rider is on. */
export function writeRestOfPiece(followed: FollowedLine, pieces: Piece[], { doneM, onLine }: FollowProgress): string {
  if (pieces.length === 0) return NO_FEATURES;
  const { line, alongM } = followed;
  const { first, last } = pieces[pieceAt(followed, pieces, doneM)];
  // At a gap the rider's place may be the end of the segment before, which is not joined to this one.
  const rest = doneM > alongM[first] ? [positionNear(onLine.lon, onLine.lat, onLine.lon)] : [];
  for (let i = first; i <= last; i++) {
    if (alongM[i] >= doneM) rest.push(positionNear(onLine.lon, line.lat[i], line.lon[i]));
  }
  return rest.length > 1 ? writeFeatures([lineString(rest)]) : NO_FEATURES;
}
