import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/ui/round-button";
import { useStartRide } from "@/hooks/use-start-ride";
import { toggleCourseUp, trackRider, useMapStore } from "@/store/map-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import type { LatLon } from "@/types/geo";

export function addWaypointAt({ lat, lon }: LatLon): void {
  router.push({ pathname: "/waypoint", params: { lat, lon } });
}

/** One button for a thumb: it brings the camera back to the rider, and from there it turns the map. */
export function CameraButton(): ReactElement {
  const { t } = useTranslation();
  const { locate } = useStartRide();
  const located = useRideStore((ride) => shownRide(ride).fix !== null);
  const tracking = useMapStore((map) => map.tracking);
  const courseUp = useMapStore((map) => map.courseUp);
  if (!located) return <RoundButton look="map" icon="locate" label={t("ride.map.locate")} onPress={locate} />;
  if (!tracking)
    return <RoundButton look="map" active icon="locate" label={t("ride.map.recentre")} onPress={trackRider} />;
  return (
    <RoundButton
      look="map"
      icon={courseUp ? "navigate" : "compass"}
      label={t(courseUp ? "ride.map.toNorthUp" : "ride.map.toCourseUp")}
      onPress={toggleCourseUp}
    />
  );
}

export function MarkHereButton(): ReactElement | null {
  const { t } = useTranslation();
  const located = useRideStore(({ live }) => live.fix !== null && live.signal !== "lost");
  if (!located) return null;
  const markHere = (): void => {
    const { fix } = useRideStore.getState().live;
    if (fix) addWaypointAt(fix);
  };
  return <RoundButton look="map" icon="flag" label={t("ride.map.markHere")} onPress={markHere} />;
}
