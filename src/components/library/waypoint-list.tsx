import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RoundButton } from "@/components/ui/round-button";
import { type FileWaypoints, waypointsByFile } from "@/lib/waypoint/by-file";
import { useLibraryStore } from "@/store/library-store";
import type { SourceFile } from "@/types/library";

import { FileAlertsSheet } from "./file-alerts-sheet";
import { useShelfList } from "./use-shelf-list";
import { WaypointRow } from "./waypoint-row";

function FileHeading({
  file,
  waypoints,
  onAlerts,
}: FileWaypoints & { onAlerts(file: SourceFile): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-1.5 pb-2 pt-1">
      <View className="flex-1">
        <AppText role="heading" variant="strong" numberOfLines={2}>
          {file?.name ?? t("library.alerts.yours")}
        </AppText>
        <AppText variant="small" tone="muted">
          {t("library.count.waypoints", { count: waypoints.length })}
        </AppText>
      </View>
      {file && (
        <RoundButton
          icon="notifications-outline"
          label={t("library.alerts.open", { name: file.name })}
          onPress={() => onAlerts(file)}
        />
      )}
    </View>
  );
}

export function WaypointList(): ReactElement {
  const waypoints = useLibraryStore((library) => library.waypoints);
  const items = useMemo(() => waypointsByFile(waypoints).flatMap((group) => [group, ...group.waypoints]), [waypoints]);
  const [openFile, setOpenFile] = useState<SourceFile | null>(null);
  return (
    <>
      <FlashList
        // A new file starts the list afresh, at the top where it is.
        key={waypoints.at(-1)?.sourceFile?.id}
        {...useShelfList("waypoint")}
        data={items}
        keyExtractor={(item) => ("file" in item ? `file ${item.file?.id}` : item.id)}
        getItemType={(item) => ("file" in item ? "file" : "waypoint")}
        renderItem={({ item }) =>
          "file" in item ? <FileHeading {...item} onAlerts={setOpenFile} /> : <WaypointRow waypoint={item} />
        }
      />
      {openFile && <FileAlertsSheet file={openFile} onClose={() => setOpenFile(null)} />}
    </>
  );
}
