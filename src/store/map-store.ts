import { create } from "zustand";

import type { Clearance, MapTarget } from "@/lib/map/camera";
import type { LatLon } from "@/types/geo";

/** About 500 m. What is drawn only near the view is chosen again when the view moves to another cell. */
const FOCUS_CELL_DEG = 0.005;

interface MapState {
  /** The camera keeps up with the rider. */
  tracking: boolean;
  courseUp: boolean;
  /** Waits here until the map has shown it. */
  target: MapTarget | null;
  /** Dropped by a long press. */
  pin: LatLon | null;
  /** The middle of the view, to the nearest cell. */
  focus: LatLon;
  /** The part of the map that the panels leave free. Null until it is measured. */
  clearance: Clearance | null;
}

export const useMapStore = create<MapState>(() => ({
  tracking: true,
  courseUp: false,
  target: null,
  pin: null,
  focus: { lat: 0, lon: 0 },
  clearance: null,
}));

/** Moves the camera once the map is showing. */
export function showOnMap(target: MapTarget): void {
  useMapStore.setState({ target, tracking: false });
}

export function targetShown(): void {
  useMapStore.setState({ target: null });
}

export function trackRider(): void {
  useMapStore.setState({ tracking: true, target: null });
}

export function releaseCamera(): void {
  useMapStore.setState({ tracking: false });
}

export function toggleCourseUp(): void {
  useMapStore.setState(({ courseUp }) => ({ courseUp: !courseUp }));
}

export function dropPin(pin: LatLon): void {
  useMapStore.setState({ pin });
}

export function liftPin(): void {
  useMapStore.setState({ pin: null });
}

export function setClearance(clearance: Clearance): void {
  useMapStore.setState({ clearance });
}

export function moveFocus(centre: LatLon): void {
  const toCell = (degrees: number): number => Math.round(degrees / FOCUS_CELL_DEG) * FOCUS_CELL_DEG;
  const [lat, lon] = [toCell(centre.lat), toCell(centre.lon)];
  const { focus } = useMapStore.getState();
  if (lat !== focus.lat || lon !== focus.lon) useMapStore.setState({ focus: { lat, lon } });
}
