import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { addWaypointAt } from "@/components/ride/map-buttons";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { PillChoice } from "@/components/ui/pill-choice";
import { RoundButton } from "@/components/ui/round-button";
import { type Planning, usePlannedRoute } from "@/hooks/mutations/use-planned-route";
import { useFuelPlan } from "@/hooks/queries/use-fuel-plan";
import { usePalette } from "@/hooks/use-palette";
import { ROUTE_PROFILES } from "@/lib/api/route";
import { type Pin, showOnMap, useMapStore } from "@/store/map-store";
import { drawPlan, endPlanning, makeStart } from "@/store/plan-store";

import { FuelCheckRow } from "./fuel-check-row";
import { PlanFigures } from "./plan-figures";
import { SheetFrame } from "./sheet-frame";
import { useRouteActions } from "./use-route-actions";

function Header({ pin, droppedAtZoom }: { pin: Pin; droppedAtZoom: number }): ReactElement {
  const { t } = useTranslation();
  const addWaypoint = (): void => {
    endPlanning();
    // The map has zoomed out to the route, which is of no use to someone marking one hazard after another.
    if (pin.name === undefined && !useMapStore.getState().tracking) showOnMap({ ...pin, zoom: droppedAtZoom });
    addWaypointAt(pin);
  };
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <AppText role="heading" variant={pin.name ? "strong" : "heading"} numberOfLines={2} className="flex-1">
        {pin.name ?? t("planning.route.title")}
      </AppText>
      <Button kind="plain" className="max-w-[50%]" label={t("ride.pin.add")} onPress={addWaypoint} />
      <RoundButton icon="close" label={t("ride.pin.remove")} onPress={endPlanning} />
    </View>
  );
}

function Progress({ route, profile, finding, hindrance, plan }: Planning): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = usePalette();
  if (finding) {
    return (
      <View className="min-h-[42px] flex-row items-center gap-3">
        <ActivityIndicator color={accent} />
        <AppText tone="muted">{t("planning.route.finding")}</AppText>
      </View>
    );
  }
  return (
    <>
      {hindrance && <Note kind="warning" text={t(`planning.route.${hindrance}`)} />}
      {route && <PlanFigures distanceM={route.distanceM} {...route.facts} />}
      {!route && !hindrance && (
        <Button kind="plain" icon="refresh" label={t("backend.retry")} onPress={() => plan(profile)} />
      )}
    </>
  );
}

function RoutePlanner({ pin }: { pin: Pin }): ReactElement | null {
  const focused = useIsFocused();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [droppedAtZoom] = useState(() => useMapStore.getState().zoom);
  const planning = usePlannedRoute(pin);
  const { route, finding, hindrance } = planning;
  const fuel = useFuelPlan(route);
  const { saved, save, navigate, download } = useRouteActions(route, fuel.plan, pin.name);
  const waiting = finding || fuel.status === "looking";
  const startHere = (): void => makeStart({ lat: pin.lat, lon: pin.lon });
  const needsStart = !route && (hindrance === "noPosition" || hindrance === "outside");

  const { fuelStops } = fuel.plan;
  useEffect(() => {
    drawPlan(route && { line: route.line, fuelStops });
    return () => drawPlan(null);
  }, [route, fuelStops]);

  // A place that was searched for stays in the middle until the rider asks for another profile.
  const staysOnPin = useRef(pin.name !== undefined);
  useEffect(() => {
    if (!route) return;
    if (!staysOnPin.current) showOnMap({ bounds: route.bounds });
    staysOnPin.current = false;
  }, [route]);

  // Under another screen the map can measure no height, which would fold the sheet. The plan is kept meanwhile.
  if (!focused) return null;
  return (
    <SheetFrame>
      <View className="flex-1" style={{ paddingBottom: Math.max(bottom, 8) }}>
        <Header pin={pin} droppedAtZoom={droppedAtZoom} />
        <BottomSheetScrollView>
          <View className="gap-2 px-4 pb-2">
            <PillChoice
              label={t("planning.route.profile")}
              options={ROUTE_PROFILES.map((value) => ({ value, label: t(`planning.route.profiles.${value}`) }))}
              value={planning.profile}
              onChange={planning.plan}
            />
            <Progress {...planning} />
            {route && !finding && <FuelCheckRow {...fuel} />}
            {route && (
              <AppText variant="caption" tone="muted">
                {t("planning.route.caution")}
              </AppText>
            )}
            <View className="flex-row gap-2">
              {route && (
                <Button
                  kind="plain"
                  className="shrink grow"
                  label={t("planning.route.download")}
                  disabled={waiting}
                  onPress={download}
                />
              )}
              {hindrance !== "noServer" && !needsStart && (
                <Button
                  kind="plain"
                  className="shrink grow"
                  label={t("planning.route.startHere")}
                  onPress={startHere}
                />
              )}
            </View>
          </View>
        </BottomSheetScrollView>
        <View className="flex-row flex-wrap gap-2 border-t border-hairline px-4 pt-2">
          {needsStart ? (
            <Button large className="flex-1" icon="pin" label={t("planning.route.startHere")} onPress={startHere} />
          ) : (
            <>
              <Button
                large
                kind="plain"
                className="grow"
                icon={saved ? "checkmark" : "bookmark-outline"}
                label={t(saved ? "planning.route.saved" : "common.save")}
                disabled={!route || waiting || saved}
                onPress={save}
              />
              <Button
                large
                className="grow-[9]"
                icon="navigate"
                label={t("planning.route.navigate")}
                disabled={!route || waiting}
                onPress={navigate}
              />
            </>
          )}
        </View>
      </View>
    </SheetFrame>
  );
}

/** Open while there is a pin. */
export function RouteSheet(): ReactElement | null {
  const pin = useMapStore((map) => map.pin);
  return pin && <RoutePlanner key={`${pin.lat},${pin.lon}`} pin={pin} />;
}
