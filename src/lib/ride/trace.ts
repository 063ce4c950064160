import type { Position } from "geojson";

import { EMPTY_TRACE } from "@/constants/ride";
import { segmentRanges } from "@/lib/geo/polyline";
import { positionNear } from "@/lib/map/shapes";
import type { LogEntry } from "@/lib/recording/log";
import type { Polyline } from "@/types/geo";
import type { RecordedTrace } from "@/types/ride";

const TAIL_POINTS = 300;

function seal({ sealed, tail }: RecordedTrace, nextTail: Position[]): RecordedTrace {
  return { sealed: tail.length > 1 ? [...sealed, tail] : sealed, tail: nextTail };
}

export function extendTrace(trace: RecordedTrace, entry: LogEntry): RecordedTrace {
  if (entry.type === "break") return seal(trace, []);
  if (entry.type !== "point") return trace;
  const position = positionNear(trace.tail[0]?.[0] ?? entry.lon, entry.lat, entry.lon);
  const longer = { sealed: trace.sealed, tail: [...trace.tail, position] };
  return longer.tail.length < TAIL_POINTS ? longer : seal(longer, [position]);
}

/** The trace of a recording that has come back paused. */
export function traceOf(line: Polyline): RecordedTrace {
  const segments = segmentRanges(line).map(([start, end]) =>
    Array.from({ length: end - start }, (_, i) =>
      positionNear(line.lon[start], line.lat[start + i], line.lon[start + i]),
    ),
  );
  return { ...EMPTY_TRACE, sealed: segments.filter((segment) => segment.length > 1) };
}
