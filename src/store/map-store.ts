import { create } from "zustand";

import type { Clearance, MapTarget } from "@/lib/map/camera";
import type { LatLon } from "@/types/geo";

/** About 500 m. What is drawn only near the view is chosen again when the view moves to another cell. */
const FOCUS_CELL_DEG = 0.005;

/** A place that was searched for, or a fuel station, has a name. */
export type Pin = LatLon & { name?: string };

interface MapState {
  /** The camera keeps up with the rider. */
  tracking: boolean;
  courseUp: boolean;
  /** Waits here until the map has shown it. */
  target: MapTarget | null;
  /** Dropped by a long press. */
  pin: Pin | null;
  /** The middle of the view, to the nearest cell. */
  focus: LatLon;
  zoom: number;
  /** The part of the map that the panels leave free. Null until it is measured. */
  clearance: Clearance | null;
}

export const useMapStore = create<MapState>(() => ({
  tracking: true,
  courseUp: false,
  target: null,
  pin: null,
  focus: { lat: 0, lon: 0 },
  zoom: 1,
  clearance: null,
}));

/** Moves the camera once the map is showing. */
export function showOnMap(target: MapTarget): void {
  useMapStore.setState({ target, tracking: false });
}

/** While there is a pin the target stays, so that it is kept in view as the Route sheet changes height. */
export function targetShown(): void {
  if (!useMapStore.getState().pin) useMapStore.setState({ target: null });
}

export function trackRider(): void {
  useMapStore.setState({ tracking: true, target: null });
}

export function releaseCamera(): void {
  useMapStore.setState({ tracking: false, target: null });
}

export function toggleCourseUp(): void {
  useMapStore.setState(({ courseUp }) => ({ courseUp: !courseUp }));
}

/** Centres the pin too, or the Route sheet could cover it. */
export function dropPin(pin: Pin): void {
  useMapStore.setState(({ zoom }) => ({ pin, target: { lat: pin.lat, lon: pin.lon, zoom }, tracking: false }));
}

export function liftPin(): void {
  useMapStore.setState({ pin: null, target: null });
}

export function setClearance(clearance: Clearance): void {
  useMapStore.setState({ clearance });
}

export function noteZoom(zoom: number): void {
  useMapStore.setState({ zoom });
}

export function moveFocus(centre: LatLon): void {
  const toCell = (degrees: number): number => Math.round(degrees / FOCUS_CELL_DEG) * FOCUS_CELL_DEG;
  const [lat, lon] = [toCell(centre.lat), toCell(centre.lon)];
  const { focus } = useMapStore.getState();
  if (lat !== focus.lat || lon !== focus.lon) useMapStore.setState({ focus: { lat, lon } });
}
