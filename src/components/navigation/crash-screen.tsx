import { type ErrorBoundaryProps, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SosButton } from "@/components/sos/sos-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { hasRide, useRideStore } from "@/store/ride-store";

/** Takes the place of one screen that threw. The ride runs outside React, so it is not touched. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const riding = useRideStore((ride) => hasRide(ride) && ride.feed === "background");
  return (
    <Screen back={usePathname() !== "/"} title="" action={<SosButton />}>
      <EmptyState
        icon="construct-outline"
        title={t("shell.crash.title")}
        body={t(riding ? "shell.crash.bodyRiding" : "shell.crash.body")}
      >
        <Button large icon="refresh" label={t("shell.crash.retry")} onPress={retry} />
        <AppText selectable variant="caption" tone="muted" numberOfLines={3} className="text-center">
          {error.message}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
