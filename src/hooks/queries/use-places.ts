import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useSettled } from "@/hooks/use-settled";
import type { Place } from "@/lib/api/search";
import { searchPlaces } from "@/services/backend/search.service";
import { useNetworkStore } from "@/store/network-store";

const TYPING_PAUSE_MS = 350;

export function usePlaces(typed: string): UseQueryResult<Place[]> {
  const text = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const online = useNetworkStore((network) => network.online);
  return useQuery({
    queryKey: ["places", text],
    queryFn: ({ signal }) => searchPlaces(text, signal),
    enabled: online && text !== "",
    placeholderData: keepPreviousData,
  });
}
