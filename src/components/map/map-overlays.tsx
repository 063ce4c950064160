import { router } from "expo-router";
import { memo, type ReactElement, useMemo } from "react";

import { MemberMarkers } from "@/components/live/member-markers";
import { useFollowedData, useTrailsData } from "@/hooks/use-map-data";
import { useRiderPose } from "@/hooks/use-rider-pose";
import { cutFollowed, pieceAt, writeRestOfPiece } from "@/lib/map/followed-shapes";
import { type OverlayLayer, overlayLayers } from "@/lib/map/layers";
import { type Piece, writeTrace } from "@/lib/map/line-pieces";
import { legBetween, NO_FEATURES, ringAround, spotAt, writeFeatures } from "@/lib/map/shapes";
import { ringChooser, writeAlerting, writePins, writeRings } from "@/lib/map/waypoint-shapes";
import { useLibraryStore } from "@/store/library-store";
import { useMapStore } from "@/store/map-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import { useSettingsStore } from "@/store/settings-store";
import type { MapColours } from "@/theme/map-colours";
import type { FollowedLine } from "@/types/ride";

import { MapSource } from "./map-source";
import { Plan, Stations } from "./plan-overlays";

// Each part reads only what it draws, so a fix renders the rider and the ends of the lines, and nothing else.
interface Drawn {
  layers: OverlayLayer[];
}

function editWaypoint(id: string): void {
  router.push({ pathname: "/waypoint", params: { id } });
}

function Trails({ layers }: Drawn): ReactElement {
  return <MapSource id="trails" data={useTrailsData()} layers={layers} />;
}

function Waypoints({ layers }: Drawn): ReactElement {
  const waypoints = useLibraryStore((library) => library.waypoints);
  const shown = useMemo(() => waypoints.filter(({ visible }) => visible), [waypoints]);
  const pins = useMemo(() => writePins(shown), [shown]);
  const chooseRings = useMemo(() => ringChooser(shown), [shown]);
  const focus = useMapStore((map) => map.focus);
  const ringed = useMemo(() => chooseRings(focus), [chooseRings, focus]);
  const rings = useMemo(() => writeRings(ringed), [ringed]);
  const alerting = useRideStore((ride) => shownRide(ride).hazard?.waypoint);
  return (
    <>
      <MapSource id="rings" data={rings} layers={layers} />
      <MapSource id="pins" data={pins} layers={layers} onPress={editWaypoint} />
      <MapSource id="alerting" data={alerting ? writeAlerting(alerting) : NO_FEATURES} layers={layers} />
    </>
  );
}

function RestOfPiece({
  layers,
  followed,
  pieces,
}: Drawn & { followed: FollowedLine | null; pieces: Piece[] }): ReactElement {
  const progress = useRideStore((ride) => shownRide(ride).progress);
  const data = followed && progress ? writeRestOfPiece(followed, pieces, progress) : NO_FEATURES;
  return <MapSource id="followed-rest" data={data} layers={layers} />;
}

function Trace({ layers }: Drawn): ReactElement {
  const sealed = useRideStore((ride) => ride.trace.sealed);
  return <MapSource id="trace" data={useMemo(() => writeTrace(sealed), [sealed])} layers={layers} />;
}

function TraceTail({ layers }: Drawn): ReactElement {
  const tail = useRideStore((ride) => ride.trace.tail);
  return <MapSource id="trace-tail" data={writeTrace([tail])} layers={layers} />;
}

function Rider({ layers }: Drawn): ReactElement {
  const pose = useRiderPose();
  const lost = useRideStore((ride) => shownRide(ride).signal === "lost");
  const progress = useRideStore((ride) => shownRide(ride).progress);
  const thresholdM = useSettingsStore((settings) => settings.offTrackM);
  const image = lost ? "riderLost" : pose?.headingDeg === null ? "riderStill" : "riderMoving";
  const rider = pose
    ? [ringAround(pose.fix, pose.fix.accuracyM), spotAt(pose.fix, { image, headingDeg: pose.headingDeg ?? 0 })]
    : [];
  const wayBack = pose && progress && progress.offTrackM > thresholdM ? [legBetween(pose.fix, progress.onLine)] : [];
  return (
    <>
      <MapSource id="way-back" data={writeFeatures(wayBack)} layers={layers} />
      <MapSource id="rider" data={writeFeatures(rider)} layers={layers} />
    </>
  );
}

export const MapOverlays = memo(function MapOverlays({ colours }: { colours: MapColours }): ReactElement {
  const followed = useRideStore((ride) => shownRide(ride).followed);
  const pieces = useMemo(() => (followed ? cutFollowed(followed) : []), [followed]);
  const ridersPiece = useRideStore((ride) => {
    const { progress } = shownRide(ride);
    return followed && progress && pieceAt(followed, pieces, progress.doneM);
  });
  const layers = useMemo(() => overlayLayers(colours, ridersPiece), [colours, ridersPiece]);
  return (
    <>
      <Waypoints layers={layers} />
      <Trails layers={layers} />
      <MapSource id="followed" data={useFollowedData(followed, pieces)} layers={layers} />
      <RestOfPiece layers={layers} followed={followed} pieces={pieces} />
      <Trace layers={layers} />
      <TraceTail layers={layers} />
      <Stations layers={layers} />
      <Plan layers={layers} />
      <Rider layers={layers} />
      <MemberMarkers />
    </>
  );
});
