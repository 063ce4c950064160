import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useMemo } from "react";

import { boxHolds, splitAtAntimeridian } from "@/lib/corridor/boxes";
import { needsOf } from "@/lib/corridor/map-needs";
import { useOfflineStore } from "@/store/offline-store";
import type { GeoBox } from "@/types/geo";

/** Where the style ends. Null if it must not: a corridor from a region that the server has dropped still draws. */
export function useMapReach(style: StyleSpecification | null): GeoBox | null {
  const bounds = useMemo(() => (style && needsOf(style)?.bounds) ?? null, [style]);
  return useOfflineStore(({ corridors }) => {
    const stored = corridors.flatMap(({ dataBounds }) => splitAtAntimeridian(dataBounds));
    return bounds && stored.every((box) => boxHolds(bounds, box)) ? bounds : null;
  });
}
