import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapTalkButton } from "@/components/live/talk-button";
import { TalkerChip } from "@/components/live/talker-chip";
import { MapCredits } from "@/components/map/map-credits";
import { OfflineBanner, OfflineTag } from "@/components/navigation/offline-banner";
import { DrawerButton } from "@/components/navigation/side-drawer";
import { SearchButton } from "@/components/plan/search-button";
import { RoundButton } from "@/components/ui/round-button";
import { VoiceButton } from "@/components/voice/voice-button";
import { useStartRide } from "@/hooks/use-start-ride";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { setClearance, trackRider, useMapStore } from "@/store/map-store";
import { usePlanStore } from "@/store/plan-store";
import { shownRide, useRideStore } from "@/store/ride-store";

import { AheadStrip } from "./ahead-strip";
import { AlertsChip } from "./alerts-chip";
import { Banner } from "./banner";
import { HazardCard } from "./hazard-card";
import { CameraButton, MarkHereButton } from "./map-buttons";
import { RideBanners } from "./ride-banners";
import { RideDock } from "./ride-dock";
import { SideButtons } from "./side-buttons";

const EDGE_DP = 8;
const FOOT_ROW_DP = 56;

function PreviewBanner(): ReactElement {
  const { t } = useTranslation();
  const recording = useRideStore((ride) => ride.recording !== null);
  return (
    <Banner
      look="gold"
      icon="play-circle"
      title={t("ride.preview.title")}
      body={t(recording ? "ride.preview.bodyRecording" : "ride.preview.body")}
    />
  );
}

/** Everything over the map: news at the top, figures at the foot, and buttons along the sides of the part left clear. */
export function RideOverlay(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  // The Route sheet takes the place of the tab bar, the dock and the foot row.
  const planning = useMapStore((map) => map.pin !== null);
  const sheetDp = usePlanStore((plan) => plan.sheetDp);
  const tabBarDp = useTabBarInset();
  const bottom = planning ? sheetDp : tabBarDp;
  const { record } = useStartRide();
  const previewing = useRideStore((ride) => ride.preview !== null);
  // The hazard card takes the place of the top row and the strip, so the map and its buttons stay where they were.
  const alerting = useRideStore((ride) => ride.live.hazard !== null);
  const docked = useRideStore((ride) => Boolean(shownRide(ride).followed || ride.recording));
  const ridingUnrecorded = useRideStore((ride) => !ride.recording && Boolean(ride.live.followed || ride.alertsOnly));

  useEffect(() => {
    if (previewing) trackRider();
  }, [previewing]);

  const [height, setHeight] = useState(0);
  const [clear, setClear] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    // A tab that is out of view measures nothing.
    if (!clear?.height || !height) return;
    const [clearTop, clearHeight] = [Math.round(clear.y), Math.round(clear.height)];
    setClearance({
      top: clearTop,
      height: clearHeight,
      bottom: Math.max(0, Math.round(height) - clearTop - clearHeight),
    });
  }, [clear, height]);

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="w-full max-w-xl flex-1 gap-1.5 self-center"
      style={{
        paddingTop: top + EDGE_DP,
        paddingBottom: bottom + EDGE_DP,
        paddingLeft: left + EDGE_DP,
        paddingRight: right + EDGE_DP,
      }}
    >
      {previewing && <PreviewBanner />}
      {!previewing && !alerting && (
        <View pointerEvents="box-none" className="flex-row gap-2">
          <DrawerButton look="map" />
          <View pointerEvents="box-none" className="flex-1 flex-row">
            <AlertsChip />
          </View>
          <SearchButton />
        </View>
      )}
      <ScrollView className="grow-0" contentContainerClassName="gap-1.5">
        <HazardCard />
        {!alerting && !planning && <AheadStrip />}
        <RideBanners />
        {!docked && <OfflineBanner />}
      </ScrollView>
      <View
        pointerEvents="box-none"
        testID="clear-map"
        onLayout={({ nativeEvent }) => setClear(nativeEvent.layout)}
        className={`flex-1 justify-between ${planning ? "min-h-14" : "min-h-[120px]"}`}
      >
        <SideButtons heightDp={alerting ? 0 : (clear?.height || Infinity) - FOOT_ROW_DP} />
        {!planning && (
          <View pointerEvents="box-none" className="flex-row justify-between gap-1.5">
            <View pointerEvents="box-none" className="shrink flex-row gap-1.5">
              <MapTalkButton />
              {!previewing && ridingUnrecorded && (
                <RoundButton look="map" active icon="radio-button-on" label={t("ride.record.start")} onPress={record} />
              )}
            </View>
            <View pointerEvents="box-none" className="flex-row gap-1.5">
              {!previewing && <VoiceButton />}
              {!previewing && <MarkHereButton />}
              <CameraButton />
            </View>
            <TalkerChip />
          </View>
        )}
      </View>
      <View className="gap-1">
        <View pointerEvents="none" className="flex-row gap-1">
          {docked && <OfflineTag />}
          <MapCredits />
        </View>
        {!planning && <RideDock />}
      </View>
    </View>
  );
}
