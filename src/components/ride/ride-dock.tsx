import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { StartBanner } from "@/components/plan/start-banner";
import { Button } from "@/components/ui/button";
import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { useLibraryStore } from "@/store/library-store";
import { usePlanStore } from "@/store/plan-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import { stopAlertsOnly } from "@/tasks/ride-control";

import { Banner } from "./banner";
import type { Foldable } from "./fold-row";
import { FollowPanel } from "./follow-panel";
import { PanelButton } from "./panel-button";
import { RecordingPanel } from "./recording-panel";

type Panel = "follow" | "recording";

function StartButtons(): ReactElement {
  const { t } = useTranslation();
  const { record, alertsOnly } = useStartRide();
  const armed = useRideStore((ride) => ride.armedCount > 0);
  const bare = useLibraryStore(({ trails, waypoints }) => trails.length + waypoints.length === 0);
  return (
    <View className="gap-2">
      {bare && (
        <Banner look="notice" icon="trail-sign" title={t("ride.welcome.title")} body={t("ride.welcome.body")}>
          <PanelButton
            icon="albums"
            caption={t("common.tabs.library")}
            label={t("ride.welcome.open")}
            onPress={() => router.navigate("/library")}
          />
        </Banner>
      )}
      <View className="flex-row gap-2">
        <Button large className="grow" icon="radio-button-on" label={t("ride.record.start")} onPress={record} />
        {armed && (
          <Button
            large
            className="shrink grow"
            kind="plain"
            icon="notifications"
            label={t("ride.alertsOnly.title")}
            onPress={alertsOnly}
          />
        )}
      </View>
    </View>
  );
}

/** The panels at the foot of the map. Only one is open at a time, so that the map stays the largest thing. */
export function RideDock(): ReactElement {
  const { t } = useTranslation();
  const { following, previewing, recording, alertsOnly } = useRideStore(
    useShallow((ride) => ({
      following: shownRide(ride).followed !== null,
      previewing: ride.preview !== null,
      recording: ride.recording !== null,
      alertsOnly: ride.alertsOnly,
    })),
  );
  const startSet = usePlanStore((plan) => plan.start !== null);
  const [opened, setOpened] = useState<Panel | null>(null);
  // An open panel and the hazard card together would leave too little map.
  useEffect(
    () =>
      useRideStore.subscribe(({ live }, before) => {
        if (live.hazard && !before.live.hazard) setOpened(null);
      }),
    [],
  );
  const fold = (panel: Panel): Foldable => ({
    open: opened === panel,
    onToggle: () => setOpened(opened === panel ? null : panel),
  });

  return (
    <>
      {startSet && <StartBanner />}
      {following && <FollowPanel {...fold("follow")} />}
      {!previewing && <RecordingPanel {...fold("recording")} />}
      {alertsOnly && !previewing && (
        <Banner
          look="notice"
          icon="notifications"
          title={t("ride.alertsOnly.title")}
          body={t(`ride.alertsOnly.${alertsOnly}`)}
        >
          <PanelButton
            icon="close"
            caption={t("ride.stop")}
            label={t("ride.alertsOnly.stop")}
            onPress={() => attempt(stopAlertsOnly())}
          />
        </Banner>
      )}
      {!following && !recording && !alertsOnly && !startSet && <StartButtons />}
    </>
  );
}
