import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { askForLocation, openAppSettings, readLocationAccess } from "@/services/location/access";
import type { Readiness, ReadinessRequest } from "@/store/readiness-store";

import type { Mend } from "./readiness-checks";

interface LocationExplainerProps {
  purpose: ReadinessRequest["purpose"];
  readiness: Readiness;
  mend: Mend;
}

/** Why location is needed: before the system asks, and again after a refusal. */
export function LocationExplainer({ purpose, readiness, mend }: LocationExplainerProps): ReactElement {
  const { t } = useTranslation();
  const denied = readiness.level === "denied";
  const canAsk = !denied || readiness.canAskAgain;
  return (
    <EmptyState
      icon="location"
      title={t(denied ? "ride.access.deniedTitle" : "ride.access.askTitle")}
      body={`${t(`ride.access.why.${purpose}`)} ${t("ride.access.private")}`}
    >
      {canAsk && <Button large icon="locate" label={t("ride.access.allow")} onPress={() => mend(askForLocation)} />}
      {denied && Platform.OS === "web" && (
        <>
          <AppText variant="small" className="text-center">
            {t("ride.access.inBrowser")}
          </AppText>
          <Button
            large
            kind="plain"
            icon="refresh"
            label={t("ride.access.checkAgain")}
            onPress={() => mend(readLocationAccess)}
          />
        </>
      )}
      {denied && Platform.OS !== "web" && (
        <Button
          large
          kind={canAsk ? "plain" : "gold"}
          icon="settings"
          label={t("ride.access.openSettings")}
          onPress={() => mend(openAppSettings)}
        />
      )}
    </EmptyState>
  );
}
