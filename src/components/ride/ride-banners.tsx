import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { OpenedBanner } from "@/components/library/opened-banner";
import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { useUnits } from "@/hooks/use-units";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import { askForBatteryExemption } from "@/services/battery";
import { openAppSettings } from "@/services/location/access";
import { mayLocate, readReadiness, useReadinessStore } from "@/store/readiness-store";
import { shownRide, useRideStore } from "@/store/ride-store";

import { Banner } from "./banner";
import { PanelButton } from "./panel-button";

function OffTrackBanner(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const offTrackM = useRideStore((ride) =>
    shownRide(ride).offTrack ? shownRide(ride).progress?.offTrackM : undefined,
  );
  if (offTrackM === undefined) return null;
  const distance = writeQuantity(travelLength(offTrackM, units));
  return <Banner look="alarm" icon="git-branch" title={t("ride.banner.offTrack", { distance })} />;
}

/** Blames the phone's settings where they are the cause, since waiting for GPS would not mend those. */
function LostBanner(): ReactElement {
  const { t } = useTranslation();
  const { check } = useStartRide();
  const cause = useReadinessStore(({ readiness }) => {
    if (!readiness || !mayLocate(readiness)) return null;
    return !readiness.servicesOn ? "services" : !readiness.precise ? "precise" : null;
  });
  // Android's quick settings switch location off with the app still on screen.
  useEffect(() => void attempt(readReadiness()), []);

  if (!cause) {
    return <Banner look="alarm" icon="cloud-offline" title={t("ride.banner.lost")} body={t("ride.banner.lostBody")} />;
  }
  return (
    <Banner look="alarm" icon="location" title={t(`ride.ready.${cause}.failed`)} body={t("ride.banner.refusedBody")}>
      <PanelButton gold icon="build" caption={t("ride.fix")} onPress={check} />
    </Banner>
  );
}

function DelayedBanner(): ReactElement {
  const { t } = useTranslation();
  const restricted = useReadinessStore((store) => store.readiness?.batteryRestricted);
  return (
    <Banner
      look="alarm"
      icon="hourglass"
      title={t("ride.banner.delayed")}
      body={t(restricted ? "ride.banner.delayedByBattery" : "ride.banner.delayedBySaver")}
    >
      <PanelButton
        gold
        icon="build"
        caption={t("ride.fix")}
        onPress={() => attempt(restricted ? askForBatteryExemption() : openAppSettings())}
      />
    </Banner>
  );
}

/** What is wrong with the ride. Trouble with the real ride shows during a preview too. */
export function RideBanners(): ReactElement {
  const { t } = useTranslation();
  const { check } = useStartRide();
  const { signal, delayed, refused, storageFailing, killed } = useRideStore(
    useShallow(({ live, feed, storageFailing, recording }) => ({
      signal: feed === "screen" || feed === "background" ? live.signal : null,
      delayed: live.delayed,
      refused: feed === "failed",
      storageFailing,
      killed: recording?.interruption === "killed",
    })),
  );
  return (
    <>
      <OffTrackBanner />
      {refused && (
        <Banner look="alarm" icon="location" title={t("ride.banner.refused")} body={t("ride.banner.refusedBody")}>
          <PanelButton gold icon="build" caption={t("ride.fix")} onPress={check} />
        </Banner>
      )}
      {signal === "lost" && <LostBanner />}
      {signal === "weak" && (
        <Banner look="notice" icon="cellular" title={t("ride.banner.weak")} body={t("ride.banner.weakBody")} />
      )}
      {delayed && <DelayedBanner />}
      {storageFailing && (
        <Banner look="alarm" icon="save" title={t("ride.banner.disk")} body={t("ride.banner.diskBody")} />
      )}
      {killed && <Banner look="gold" icon="pause" title={t("ride.banner.killed")} body={t("ride.banner.killedBody")} />}
      <OpenedBanner />
    </>
  );
}
