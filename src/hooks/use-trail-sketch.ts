import { useEffect, useState } from "react";

import { sketchPath } from "@/lib/sketch/sketch-path";
import { loadLine } from "@/store/library-store";
import type { Trail } from "@/types/library";

// A trail's points never change, and a sketch is small, so each line is read for this once.
const sketches = new Map<string, string>();

/** The trail's shape as an SVG path. Null while it loads, and when its points can't be read. */
export function useTrailSketch({ id, bounds }: Trail): string | null {
  const [drawn, setDrawn] = useState<{ id: string; path: string } | null>(null);

  useEffect(() => {
    if (sketches.has(id)) return;
    loadLine(id).then(
      (line) => {
        const path = sketchPath(line, bounds);
        sketches.set(id, path);
        setDrawn({ id, path });
      },
      // The sketch is decoration. Showing or following the trail reports the fault.
      () => undefined,
    );
  }, [id, bounds]);

  return drawn?.id === id ? drawn.path : (sketches.get(id) ?? null);
}
