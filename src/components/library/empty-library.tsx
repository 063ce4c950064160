import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { attempt } from "@/hooks/attempt";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { addSample } from "@/store/library-store";

import { chooseGpxFiles } from "./choose-files";

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);

  async function add(): Promise<void> {
    setAdding(true);
    await attempt(addSample(), t("common.saveFailed"));
    setAdding(false);
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingBottom: useTabBarInset() + 16 }}>
      <EmptyState icon="trail-sign-outline" title={t("library.empty.title")} body={t("library.empty.body")}>
        <Button large icon="download-outline" label={t("library.importGpx")} onPress={chooseGpxFiles} />
        <Button kind="plain" label={t("library.empty.sample")} busy={adding} onPress={add} />
      </EmptyState>
    </ScrollView>
  );
}
