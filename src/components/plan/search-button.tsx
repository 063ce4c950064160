import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/ui/round-button";
import { SERVER_URL } from "@/services/backend/address";

export function SearchButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!SERVER_URL) return null;
  return (
    <RoundButton look="map" icon="search" label={t("planning.search.open")} onPress={() => router.push("/search")} />
  );
}
