import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/ui/round-button";

export function GroupButton(): ReactElement {
  const { t } = useTranslation();
  return <RoundButton look="map" icon="people" label={t("group.title")} onPress={() => router.navigate("/group")} />;
}
