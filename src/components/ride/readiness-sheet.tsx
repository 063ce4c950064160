import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { onVisibilityChange } from "@/services/app-visibility";
import { closeReadiness, mayLocate, readReadiness, useReadinessStore } from "@/store/readiness-store";
import { useSettingsStore } from "@/store/settings-store";
import { refreshFeed } from "@/tasks/ride-control";
import { playTestSound } from "@/tasks/sound-check";

import { LocationExplainer } from "./location-explainer";
import { checksFor, type Mend, ReadinessChecks } from "./readiness-checks";

const mend: Mend = (remedy) =>
  void attempt(
    remedy().then(async () => {
      const readiness = await readReadiness();
      // A rider who only wanted to see where they are has no ride to check.
      const located = mayLocate(readiness) && readiness.servicesOn;
      if (located && useReadinessStore.getState().request?.purpose === "locate") closeReadiness();
      await refreshFeed();
    }),
  );

/** The ride check, or the reason for asking for location while that is not allowed. */
export function ReadinessSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { request, readiness, hasVoice } = useReadinessStore();
  const speaks = useSettingsStore((settings) => settings.alertMode === "voice");

  // Most remedies are in the system's settings, so everything is read again on the way back.
  useEffect(() => {
    void attempt(readReadiness());
    return onVisibilityChange((onScreen) => onScreen && void attempt(readReadiness()));
  }, []);

  if (!request || !readiness) return null;
  if (!mayLocate(readiness)) {
    return (
      <Sheet visible title={t("ride.access.title")} onClose={closeReadiness}>
        <LocationExplainer purpose={request.purpose} readiness={readiness} mend={mend} />
      </Sheet>
    );
  }

  const checks = checksFor(readiness, speaks ? hasVoice : null);
  const failed = checks.filter(({ passed }) => !passed).length;
  const start = request.start && (
    <Button
      large
      icon="play"
      label={t(failed > 0 ? "ride.ready.startAnyway" : `ride.ready.start.${request.purpose}`)}
      onPress={() => {
        closeReadiness();
        void attempt(request.start());
      }}
    />
  );
  return (
    <Sheet
      visible
      title={t("ride.ready.title")}
      subtitle={failed > 0 ? t("ride.ready.toFix", { count: failed }) : t("ride.ready.allWell")}
      onClose={closeReadiness}
      footer={
        <>
          <Button large kind="plain" icon="volume-high" label={t("ride.ready.testSound")} onPress={playTestSound} />
          {start}
        </>
      }
    >
      <ReadinessChecks checks={checks} mend={mend} />
    </Sheet>
  );
}
