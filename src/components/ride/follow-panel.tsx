import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ThinProgress } from "@/components/ui/thin-progress";
import { attempt } from "@/hooks/attempt";
import { useUnits } from "@/hooks/use-units";
import { writeParts } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import { useLibraryStore } from "@/store/library-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import { reverseTrail, stopFollowing } from "@/tasks/ride-control";

import { Figure, UNKNOWN_FIGURE } from "./figure";
import { FigurePanel } from "./figure-panel";
import { type Foldable, FoldRow } from "./fold-row";
import { PanelButton } from "./panel-button";
import { PreviewControls } from "./preview-controls";

function FollowFigures(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const progress = useRideStore((ride) => shownRide(ride).progress);
  const lengthM = useRideStore((ride) => shownRide(ride).followed?.alongM.at(-1));
  const parts = (metres?: number): { value: string; unit?: string } =>
    metres === undefined ? UNKNOWN_FIGURE : writeParts(travelLength(metres, units));
  return (
    <View className="flex-1 gap-1 pb-1">
      <View className="flex-row gap-1">
        <Figure className="flex-1" label={t("ride.follow.done")} {...parts(progress?.doneM)} />
        <Figure className="flex-1" label={t("ride.follow.left")} {...parts(progress?.leftM ?? lengthM)} />
        <Figure className="flex-1" label={t("ride.follow.offTrack")} {...parts(progress?.offTrackM)} />
      </View>
      <ThinProgress label={t("ride.follow.progress")} value={progress && lengthM ? progress.doneM / lengthM : 0} />
    </View>
  );
}

function FollowControls(): ReactElement {
  const { t } = useTranslation();
  const followed = useRideStore((ride) => ride.live.followed);
  const name = useLibraryStore(({ trails }) => trails.find(({ id }) => id === followed?.trailId)?.name ?? "");
  return (
    <>
      <AppText variant="label" tone="onDark" numberOfLines={1} className="px-2">
        {t(followed?.reversed ? "ride.follow.namedReversed" : "ride.follow.named", { name })}
      </AppText>
      <View className="flex-row gap-1.5">
        <PanelButton
          wide
          icon="swap-vertical"
          caption={t("ride.follow.reverse")}
          onPress={() => attempt(reverseTrail())}
        />
        <PanelButton
          wide
          icon="close"
          caption={t("ride.stop")}
          label={t("ride.follow.stop")}
          onPress={() => attempt(stopFollowing())}
        />
      </View>
    </>
  );
}

export function FollowPanel({ open, onToggle }: Foldable): ReactElement {
  const { t } = useTranslation();
  const previewing = useRideStore((ride) => ride.preview !== null);
  return (
    <FigurePanel>
      {previewing ? (
        <>
          <View className="flex-row px-2">
            <FollowFigures />
          </View>
          <PreviewControls />
        </>
      ) : (
        <>
          <FoldRow label={t("ride.follow.more")} open={open} onToggle={onToggle}>
            <FollowFigures />
          </FoldRow>
          {open && <FollowControls />}
        </>
      )}
    </FigurePanel>
  );
}
