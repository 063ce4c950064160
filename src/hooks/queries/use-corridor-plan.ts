import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { type CorridorPlan, planCorridor } from "@/lib/corridor/corridor-plan";
import { createPacer } from "@/services/pacer";
import { fetchSupply } from "@/services/map-packs/map-supply";
import { loadLine } from "@/store/library-store";
import { useNetworkStore } from "@/store/network-store";
import type { GeoBox } from "@/types/geo";
import type { CorridorGap, CorridorWidthKm } from "@/types/offline";
import type { BaseMap } from "@/types/settings";

export type CorridorOffer = CorridorPlan & { dataBounds: GeoBox; gap: CorridorGap | null };

/** Planned afresh each time that it is shown, as the server's data may have changed. */
export function useCorridorPlan(
  trailId: string,
  widthKm: CorridorWidthKm,
  style: BaseMap,
): UseQueryResult<CorridorOffer | "outside" | "tooLong"> {
  return useQuery({
    queryKey: ["corridor", trailId, widthKm, style],
    enabled: useNetworkStore((connection) => connection.online),
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () => {
      const [line, { needs, servesNight }] = await Promise.all([loadLine(trailId), fetchSupply(style)]);
      const plan = await planCorridor(line, widthKm, needs, createPacer());
      if (typeof plan === "string") return plan;
      const gap = plan.leavesData ? "outside" : servesNight ? null : "night";
      return { ...plan, dataBounds: needs.bounds, gap } as const;
    },
  });
}
