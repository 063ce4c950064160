import { create } from "zustand";

import type { MapTarget } from "@/lib/map/camera";

import { showOnMap, useMapStore } from "./map-store";

interface Opened {
  /** Of a trail or a waypoint. */
  id: string;
  target: MapTarget;
}

/** The Library item whose figures the map shows. */
export const useOpenedStore = create<{ opened: Opened | null }>(() => ({ opened: null }));

export function openOnMap(opened: Opened): void {
  showOnMap(opened.target);
  useOpenedStore.setState({ opened });
}

export function closeOpened(): void {
  useOpenedStore.setState({ opened: null });
}

// Once the camera is back on the rider or sent elsewhere, the figures describe nothing in view.
useMapStore.subscribe(({ tracking, target }) => {
  const { opened } = useOpenedStore.getState();
  if (opened && (tracking || (target && target !== opened.target))) closeOpened();
});
