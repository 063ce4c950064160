import { create } from "zustand";

import type { RouteProfile } from "@/lib/api/route";
import type { LatLon, Polyline } from "@/types/geo";
import type { FuelStop } from "@/types/plan";

import { liftPin, trackRider } from "./map-store";
import { shownRide, useRideStore } from "./ride-store";

interface PlanState {
  /** A pin that was made the start. Null starts from the rider. */
  start: LatLon | null;
  profile: RouteProfile;
  /** What the map draws of the route on offer. */
  drawn: { line: Polyline; fuelStops: FuelStop[] } | null;
  /** How much of the map's foot the Route sheet covers. */
  sheetDp: number;
}

export const usePlanStore = create<PlanState>(() => ({ start: null, profile: "maxOffroad", drawn: null, sheetDp: 0 }));

export function makeStart(start: LatLon): void {
  usePlanStore.setState({ start });
  liftPin();
}

export function clearStart(): void {
  usePlanStore.setState({ start: null });
}

export function keepProfile(profile: RouteProfile): void {
  usePlanStore.setState({ profile });
}

export function drawPlan(drawn: PlanState["drawn"]): void {
  usePlanStore.setState({ drawn });
}

export function setSheetHeight(sheetDp: number): void {
  usePlanStore.setState({ sheetDp });
}

/** A rider who is under way gets the camera back. */
export function endPlanning(): void {
  clearStart();
  liftPin();
  const ride = useRideStore.getState();
  if (shownRide(ride).followed || ride.recording || ride.alertsOnly) trackRider();
}
