import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { usePalette } from "@/hooks/use-palette";
import { allowCellularDownloads, loadCorridors, useOfflineStore } from "@/store/offline-store";

import { CorridorCard } from "./corridor-card";

export function StoredCorridors(): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { corridors, list, allowCellular } = useOfflineStore();
  return (
    <>
      {list === "loading" && <ActivityIndicator color={accent} />}
      {list === "failed" && (
        <FrostedCard>
          <Note kind="error" text={t("offline.listFailed")} />
          <Button kind="plain" icon="refresh" label={t("backend.retry")} onPress={loadCorridors} />
        </FrostedCard>
      )}
      {list === "loaded" && corridors.length === 0 && <AppText tone="muted">{t("offline.noneYet")}</AppText>}
      {corridors.map((corridor) => (
        <CorridorCard key={corridor.id} corridor={corridor} />
      ))}
      <FrostedCard>
        <ToggleRow
          label={t("offline.cellular")}
          hint={t("offline.cellularHint")}
          value={allowCellular}
          onChange={(allowed) => attempt(allowCellularDownloads(allowed), t("common.saveFailed"))}
        />
      </FrostedCard>
    </>
  );
}
