import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { chooseStops, placeStations } from "@/lib/fuel/stops";
import { usableRangeM } from "@/lib/fuel/vehicle";
import type { PlannedRoute } from "@/lib/plan/planned-route";
import { fetchStationsAlong } from "@/services/backend/fuel.service";
import { useVehicleStore } from "@/store/vehicle-store";
import type { FuelPlan } from "@/types/plan";

const UNCHECKED: FuelPlan = { fuelStops: [], fuelOutcome: "unchecked" };

export interface FuelCheck {
  plan: FuelPlan;
  status: "noVehicle" | "looking" | "failed" | "done";
  retry(): void;
}

/** Stations are looked up only for a route that is longer than the usable range. */
export function useFuelPlan(route: PlannedRoute | null): FuelCheck {
  const vehicle = useVehicleStore((store) => store.vehicle);
  const needed = route !== null && vehicle !== null && route.distanceM > usableRangeM(vehicle);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["stations-along", route?.id],
    queryFn: needed
      ? async ({ signal }) => placeStations(route.line, await fetchStationsAlong(route.line, signal))
      : skipToken,
    gcTime: 0,
  });
  const plan = useMemo(
    () => (route && vehicle && (data || !needed) ? chooseStops(route.distanceM, data ?? [], vehicle) : UNCHECKED),
    [route, vehicle, data, needed],
  );
  const unanswered = isError && !isFetching ? "failed" : "looking";
  return {
    plan,
    status: !vehicle ? "noVehicle" : plan === UNCHECKED ? unanswered : "done",
    retry: () => void refetch(),
  };
}
