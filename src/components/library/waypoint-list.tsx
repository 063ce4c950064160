import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RoundButton } from "@/components/ui/round-button";
import { type FileWaypoints, waypointsByFile } from "@/lib/waypoint/by-file";
import { useLibraryStore } from "@/store/library-store";
import type { SourceFile, Waypoint } from "@/types/library";

import { FileAlertsSheet } from "./file-alerts-sheet";
import { FileWaypointsSheet } from "./file-waypoints-sheet";
import { useOpenKey } from "./use-open-key";
import { useShelfList } from "./use-shelf-list";
import { WaypointRow } from "./waypoint-row";
import { WaypointSheet } from "./waypoint-sheet";

const keyOf = (item: FileWaypoints | Waypoint): string => ("file" in item ? `file ${item.file?.id}` : item.id);

function FileHeading({
  file,
  waypoints,
  onAlerts,
  onMore,
}: FileWaypoints & { onAlerts(file: SourceFile): void; onMore(): void }): ReactElement {
  const { t } = useTranslation();
  const name = file?.name ?? t("library.alerts.yours");
  return (
    <View className="flex-row items-center gap-3 px-1.5 pb-2 pt-1">
      <View className="flex-1">
        <AppText role="heading" variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" tone="muted">
          {t("library.count.waypoints", { count: waypoints.length })}
        </AppText>
      </View>
      {file && (
        <RoundButton
          icon="notifications-outline"
          label={t("library.alerts.open", { name })}
          onPress={() => onAlerts(file)}
        />
      )}
      <RoundButton icon="ellipsis-horizontal" label={t("library.more", { name })} onPress={onMore} />
    </View>
  );
}

export function WaypointList(): ReactElement {
  const waypoints = useLibraryStore((library) => library.waypoints);
  const items = useMemo(() => waypointsByFile(waypoints).flatMap((group) => [group, ...group.waypoints]), [waypoints]);
  const [openFile, setOpenFile] = useState<SourceFile | null>(null);
  const [openKey, setOpenKey] = useOpenKey();
  const open = openKey === null ? undefined : items.find((item) => keyOf(item) === openKey);
  const close = (): void => setOpenKey(null);
  // Else the sheet of the rider's own waypoints, once they are deleted, would open again with the next one.
  if (openKey !== null && !open) close();
  return (
    <>
      <FlashList
        // A new file starts the list afresh, at the top where it is.
        key={waypoints.at(-1)?.sourceFile?.id}
        {...useShelfList("waypoint")}
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => ("file" in item ? "file" : "waypoint")}
        renderItem={({ item }) =>
          "file" in item ? (
            <FileHeading {...item} onAlerts={setOpenFile} onMore={() => setOpenKey(keyOf(item))} />
          ) : (
            <WaypointRow waypoint={item} onMore={() => setOpenKey(item.id)} />
          )
        }
      />
      {open &&
        ("file" in open ? (
          <FileWaypointsSheet {...open} onClose={close} />
        ) : (
          <WaypointSheet waypoint={open} onClose={close} />
        ))}
      {openFile && <FileAlertsSheet file={openFile} onClose={() => setOpenFile(null)} />}
    </>
  );
}
