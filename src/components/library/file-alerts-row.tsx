import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import type { SourceFile } from "@/types/library";

import { FileAlertsSheet } from "./file-alerts-sheet";
import { useFileWaypoints } from "./use-file-waypoints";

/** How many of a file's waypoints will alert, and the way to change them all. */
export function FileAlertsRow({ file }: { file: SourceFile }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { on, total } = useFileWaypoints(file);
  const [open, setOpen] = useState(false);
  if (total === 0) return null;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-hairline bg-surface px-4 py-2 active:opacity-70"
      >
        <Icon name={on > 0 ? "notifications" : "notifications-off-outline"} color={palette.accent} />
        <View className="flex-1">
          <AppText variant="strong">{t("library.alerts.title")}</AppText>
          <AppText variant="small" tone="muted">
            {t("library.alerts.armed", { on, total })}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color={palette.muted} />
      </Pressable>
      {open && <FileAlertsSheet file={file} onClose={() => setOpen(false)} />}
    </>
  );
}
