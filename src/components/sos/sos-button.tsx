import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/app-text";

export function SosButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("sos.title")}
      onPress={() => router.navigate("/sos")}
      className="h-14 w-14 items-center justify-center rounded-full border-2 border-white bg-red-700 active:opacity-70"
    >
      <AppText variant="heading" tone="onDark" allowFontScaling={false} style={{ fontSize: 17 }}>
        {t("sos.title")}
      </AppText>
    </Pressable>
  );
}
