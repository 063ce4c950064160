import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useStationsInView } from "@/hooks/queries/use-stations-in-view";
import type { OverlayLayer } from "@/lib/map/layers";
import { writePlannedLine, writeStations } from "@/lib/map/plan-shapes";
import { NO_FEATURES, spotAt, writeFeatures } from "@/lib/map/shapes";
import { useLibraryStore } from "@/store/library-store";
import { dropPin, useMapStore } from "@/store/map-store";
import { usePlanStore } from "@/store/plan-store";
import { shownRide, useRideStore } from "@/store/ride-store";

import { MapSource } from "./map-source";

export function Stations({ layers }: { layers: OverlayLayer[] }): ReactElement {
  const { t } = useTranslation();
  const { stations } = useStationsInView();
  const data = useMemo(() => writeStations(stations ?? []), [stations]);
  const pinStation = (stationId: string): void => {
    const station = stations?.find(({ id }) => id === stationId);
    if (station) dropPin({ lat: station.lat, lon: station.lon, name: station.name || t("planning.fuel.station") });
  };
  return <MapSource id="stations" data={data} layers={layers} onPress={pinStation} />;
}

/** The pins and the route on offer. The fuel stops are that route's, or else the followed one's. */
export function Plan({ layers }: { layers: OverlayLayer[] }): ReactElement {
  const pin = useMapStore((map) => map.pin);
  const start = usePlanStore((plan) => plan.start);
  const line = usePlanStore((plan) => plan.drawn?.line);
  const offeredStops = usePlanStore((plan) => plan.drawn?.fuelStops);
  const followedId = useRideStore((ride) => shownRide(ride).followed?.trailId);
  const followed = useLibraryStore(({ trails }) => trails.find(({ id }) => id === followedId));
  const stops = offeredStops ?? (followed?.kind === "route" ? followed.plan?.fuelStops : undefined);
  const lineData = useMemo(() => (line ? writePlannedLine(line) : NO_FEATURES), [line]);
  const pins = [start && spotAt(start, { image: "start" }), pin && spotAt(pin, { image: "dropped" })];
  return (
    <>
      <MapSource id="planned" data={lineData} layers={layers} />
      <MapSource id="fuel-stops" data={writeStations(stops ?? [])} layers={layers} />
      <MapSource id="dropped-pin" data={writeFeatures(pins.filter((spot) => spot !== null))} layers={layers} />
    </>
  );
}
