import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { ReactNode, Ref } from "react";

import type { CameraMove } from "@/lib/map/camera";
import type { OverlayLayer, SourceId } from "@/lib/map/layers";
import type { LatLon } from "@/types/geo";

// What the phone's map and the browser's twin have in common.

export interface MapCamera {
  move: (move: CameraMove) => void;
}

export interface MapCanvasProps {
  /** Always inline: a native map whose style URL fails draws nothing at all. The children are drawn over it. */
  baseStyle: StyleSpecification;
  label: string;
  /** Set once the camera can be moved. */
  cameraRef: Ref<MapCamera>;
  /** The rider moved the map by hand. */
  onGesture: () => void;
  onSettle: (centre: LatLon, zoom: number) => void;
  onLongPress: (place: LatLon) => void;
  children: ReactNode;
}

export interface MapSourceProps {
  id: SourceId;
  /** GeoJSON text. */
  data: string;
  /** All of the app's layers, in order. The source draws those that name it, each in its place. */
  layers: OverlayLayer[];
  /** Called with the `id` property of the feature that was tapped. */
  onPress?: (featureId: string) => void;
}

/** A tap this near to a feature counts, which makes a pin a target for a gloved thumb. */
export const TAP_REACH_DP = 14;

export const WHOLE_WORLD = { center: [0, 20] as [number, number], zoom: 1 };
export const MAX_ZOOM = 19;

/** Made by scripts/make-pins.ts. */
export const MAP_IMAGES: Record<string, number> = {
  danger: require("@/assets/pins/danger.png"),
  washout: require("@/assets/pins/washout.png"),
  speedLimit: require("@/assets/pins/speed-limit.png"),
  fuel: require("@/assets/pins/fuel.png"),
  camp: require("@/assets/pins/camp.png"),
  other: require("@/assets/pins/other.png"),
  voice: require("@/assets/pins/voice.png"),
  finish: require("@/assets/pins/finish.png"),
  dropped: require("@/assets/pins/dropped.png"),
  start: require("@/assets/pins/start.png"),
  arrow: require("@/assets/pins/arrow.png"),
  riderMoving: require("@/assets/pins/rider-moving.png"),
  riderStill: require("@/assets/pins/rider-still.png"),
  riderLost: require("@/assets/pins/rider-lost.png"),
  grid: require("@/assets/pins/grid.png"),
};
