import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { ThinProgress } from "@/components/ui/thin-progress";
import { attempt } from "@/hooks/attempt";
import { cancelImport, confirmImport, useImportStore } from "@/store/import-store";

import { chooseGpxFiles } from "./choose-files";
import { ImportFileCard } from "./import-file-card";
import type { Shelf } from "./use-shelf-list";

/** `onImported` is given the shelf where the new items are. */
export function ImportSheet({ onImported }: { onImported(shelf: Shelf): void }): ReactElement {
  const { t } = useTranslation();
  const { phase, progress, files } = useImportStore();
  // A file whose save failed has an error, but can be tried again.
  const count = files.filter((file) => file.points + file.waypoints > 0).length;
  const saving = phase === "saving";

  async function save(): Promise<void> {
    const { trails, waypointCount } = await confirmImport();
    if (trails.length > 0) onImported(trails.some(({ kind }) => kind === "track") ? "track" : "route");
    else if (waypointCount > 0) onImported("waypoint");
  }

  const footer = (
    <>
      {phase === "reading" ? (
        <View className="gap-2 pb-2">
          <AppText variant="label" tone="muted">
            {t("library.review.reading")}
          </AppText>
          <ThinProgress value={progress} label={t("library.review.reading")} />
        </View>
      ) : count > 0 ? (
        <Button
          large
          icon="download-outline"
          label={t("library.review.confirm", { count })}
          busy={saving}
          onPress={() => attempt(save(), t("common.saveFailed"))}
        />
      ) : (
        <Button large icon="folder-open-outline" label={t("library.review.chooseOthers")} onPress={chooseGpxFiles} />
      )}
      <Button kind="plain" label={t("common.cancel")} disabled={saving} onPress={cancelImport} />
    </>
  );

  return (
    <Sheet
      visible={phase !== "idle"}
      title={t("library.review.title")}
      onClose={() => saving || cancelImport()}
      footer={footer}
    >
      {files.map((file) => (
        <ImportFileCard key={file.key} file={file} />
      ))}
    </Sheet>
  );
}
