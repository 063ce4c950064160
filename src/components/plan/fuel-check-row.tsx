import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { RoundButton } from "@/components/ui/round-button";
import type { FuelCheck } from "@/hooks/queries/use-fuel-plan";

import { FuelStops } from "./fuel-stops";

function openVehicle(): void {
  router.push("/vehicle");
}

export function FuelCheckRow({ plan, status, retry }: FuelCheck): ReactElement {
  const { t } = useTranslation();
  if (status === "noVehicle") {
    return <Button kind="plain" icon="car-outline" label={t("planning.fuel.noVehicle")} onPress={openVehicle} />;
  }
  return (
    <View className="flex-row gap-2">
      <View className="flex-1 justify-center">
        {status === "done" && <FuelStops {...plan} />}
        {status === "failed" && <Note kind="error" text={t("planning.fuel.failed")} />}
        {status === "looking" && (
          <AppText variant="small" tone="muted">
            {t("planning.fuel.looking")}
          </AppText>
        )}
      </View>
      {status === "failed" && <RoundButton icon="refresh" label={t("backend.retry")} onPress={retry} />}
      <RoundButton icon="car-outline" label={t("planning.fuel.changeVehicle")} onPress={openVehicle} />
    </View>
  );
}
