import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { LocationExplainer } from "@/components/ride/location-explainer";
import { AppText } from "@/components/ui/app-text";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { onVisibilityChange } from "@/services/app-visibility";
import { useLiveStore } from "@/store/live-store";
import { mayLocate, readReadiness, useReadinessStore } from "@/store/readiness-store";
import { useRideStore } from "@/store/ride-store";
import { setSharing } from "@/tasks/group-link";

/** Gives false, changing nothing, while location is not allowed. */
async function shareIfAllowed(): Promise<boolean> {
  const allowed = mayLocate(await readReadiness());
  if (allowed) setSharing(true);
  return allowed;
}

function LocationRequest({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const readiness = useReadinessStore((store) => store.readiness);
  const tryAgain = async (): Promise<void> => {
    if (await shareIfAllowed()) onClose();
  };
  // The rider may have allowed it in the system's settings.
  useEffect(() => onVisibilityChange((onScreen) => onScreen && void attempt(tryAgain())));
  return (
    readiness && (
      <Sheet visible title={t("live.sharing.label")} onClose={onClose}>
        <AppText>{t("live.sharing.why")}</AppText>
        <LocationExplainer
          purpose="locate"
          readiness={readiness}
          mend={(remedy) => void attempt(remedy().then(tryAgain))}
        />
      </Sheet>
    )
  );
}

/** Why the group is not getting the rider's position, if it is not. */
function SharingTrouble(): ReactElement | null {
  const { t } = useTranslation();
  const connected = useLiveStore((live) => live.link === "open");
  const unlocated = useRideStore(({ feed, live }) => feed === "failed" || live.signal === "lost");
  if (unlocated) return <Note kind="warning" text={t("live.sharing.noFix")} />;
  return connected ? null : <Note kind="warning" text={t("live.sharing.noLink")} />;
}

export function SharingToggle(): ReactElement {
  const { t } = useTranslation();
  const sharing = useLiveStore((live) => live.sharing);
  const [asking, setAsking] = useState(false);
  const change = (on: boolean): void => {
    if (on) void attempt(shareIfAllowed().then((allowed) => setAsking(!allowed)));
    else setSharing(false);
  };
  const state = !sharing ? "off" : Platform.OS === "web" ? "onInBrowser" : "on";
  return (
    <View className="gap-2">
      <ToggleRow label={t("live.sharing.label")} hint={t(`live.sharing.${state}`)} value={sharing} onChange={change} />
      {sharing && <SharingTrouble />}
      {asking && <LocationRequest onClose={() => setAsking(false)} />}
    </View>
  );
}
