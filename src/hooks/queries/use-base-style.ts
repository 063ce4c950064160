import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { useNight } from "@/hooks/use-palette";
import { failedWith } from "@/services/backend/backend-error";
import { keptMapStyle, loadMapStyle } from "@/services/backend/map-style.service";
import { useLayersStore } from "@/store/layers-store";
import type { BaseMap } from "@/types/settings";

export function styleQuery(style: BaseMap, night: boolean): UseQueryOptions<StyleSpecification | null> {
  return {
    queryKey: ["style", style, night],
    queryFn: async ({ client, queryKey }) => {
      // On a weak signal the call can take long to fail, and the kept copy draws meanwhile.
      const kept = client.getQueryData(queryKey) ? null : await keptMapStyle(style, night);
      if (kept) client.setQueryData(queryKey, kept);
      return loadMapStyle(style, night);
    },
  };
}

/** The chosen style, or else topo, or else null. A failure is never shown: the ride needs no base map. */
export function useBaseStyle(): { shown: BaseMap; style: StyleSpecification | null } {
  const night = useNight();
  const chosen = useLayersStore((layers) => layers.style);
  // Both forms are loaded, so that the other is at hand when dusk comes with no signal.
  const topoByDay = useQuery(styleQuery("topo", false)).data;
  const topoByNight = useQuery(styleQuery("topo", true)).data;
  const { data: satellite, error } = useQuery({ ...styleQuery("satellite", false), enabled: chosen === "satellite" });
  if (chosen === "satellite" && satellite && !failedWith(error, "noImagery")) {
    return { shown: "satellite", style: satellite };
  }
  return { shown: "topo", style: (night ? topoByNight : topoByDay) ?? null };
}
