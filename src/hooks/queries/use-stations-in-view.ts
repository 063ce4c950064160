import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useWindowDimensions } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useSettled } from "@/hooks/use-settled";
import type { FuelStation } from "@/lib/api/fuel";
import { boxForView } from "@/lib/fuel/boxes";
import { SERVER_URL } from "@/services/backend/address";
import { fetchStations } from "@/services/backend/fuel.service";
import { useLayersStore } from "@/store/layers-store";
import { useMapStore } from "@/store/map-store";

const VIEW_PAUSE_MS = 400;

/** A failure raises no toast, as the rider asked for nothing: the Layers sheet tells of it. */
export function useStationsInView(): { stations: FuelStation[] | undefined; failed: boolean } {
  const { width, height } = useWindowDimensions();
  const wanted = useLayersStore((layers) => layers.fuelShown) && SERVER_URL !== null;
  const view = useMapStore(useShallow(({ focus, zoom }) => boxForView(focus, zoom, Math.hypot(width, height))));
  const settledView = useSettled(view, VIEW_PAUSE_MS);
  const box = wanted ? settledView : null;
  const { data, isError } = useQuery({
    queryKey: ["stations", box],
    queryFn: box ? ({ signal }) => fetchStations(box, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  return { stations: box ? data : undefined, failed: isError };
}
