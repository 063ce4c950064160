import { useEffect, useRef } from "react";
import { useShallow } from "zustand/react/shallow";

import { useRegion } from "@/hooks/queries/use-region";
import { useRiderPose } from "@/hooks/use-rider-pose";
import { boxAround, moveToRider, moveToTarget, zoomToRideAt } from "@/lib/map/camera";
import { useLibraryStore } from "@/store/library-store";
import { moveFocus, targetShown, useMapStore } from "@/store/map-store";
import { shownRide, useRideStore } from "@/store/ride-store";

import type { MapCamera } from "./map-parts";

interface CameraOperatorProps {
  camera: MapCamera;
  /** The zoom that the rider last chose by hand. */
  handZoom: number;
}

/** Moves the camera and draws nothing. Mounted only while the map is the screen in view. */
export function CameraOperator({ camera, handZoom }: CameraOperatorProps): null {
  const { tracking, courseUp, target, clearance } = useMapStore(
    useShallow(({ tracking, courseUp, target, clearance }) => ({ tracking, courseUp, target, clearance })),
  );
  const pose = useRiderPose();
  const followedId = useRideStore((ride) => shownRide(ride).followed?.trailId);
  const trails = useLibraryStore((library) => library.trails);
  const regionBounds = useRegion()?.bounds;
  const onRider = useRef(false);

  useEffect(() => {
    if (!target || !clearance) return;
    camera.move(moveToTarget(target, clearance));
    targetShown();
  }, [camera, target, clearance]);

  useEffect(() => {
    const wasOnRider = onRider.current;
    onRider.current = tracking && pose !== null && clearance !== null;
    if (!tracking || !pose || !clearance) return;
    const move = moveToRider(pose, zoomToRideAt(handZoom), courseUp, clearance);
    camera.move(wasOnRider ? move : { ...move, durationMs: 0 });
    // Android reports no settled view while one glide runs into the next.
    moveFocus(pose.fix);
  }, [camera, tracking, pose, handZoom, courseUp, clearance]);

  const awaitingFix = tracking && !pose;
  useEffect(() => {
    if (!awaitingFix || !clearance) return;
    const shown = trails.filter(({ id, visible }) => (followedId ? id === followedId : visible));
    const bounds = boxAround(shown.map((trail) => trail.bounds)) ?? regionBounds;
    if (bounds) camera.move(moveToTarget({ bounds }, clearance));
  }, [camera, awaitingFix, trails, followedId, regionBounds, clearance]);

  return null;
}
