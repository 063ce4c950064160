import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { useUnits } from "@/hooks/use-units";
import { categoryName, waypointTitle } from "@/lib/alerts/naming";
import { updateWaypoints } from "@/store/library-store";
import { openOnMap } from "@/store/opened-store";
import { exportAsGpx } from "@/tasks/library-actions";
import type { Waypoint } from "@/types/library";

import { confirmDeleteWaypoints } from "./confirm-delete";
import { FigureGrid } from "./figure-grid";
import { waypointFigures } from "./figures";
import { ItemActions } from "./item-actions";
import { RenameSheet } from "./rename-sheet";

export function WaypointSheet({ waypoint, onClose }: { waypoint: Waypoint; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [renaming, setRenaming] = useState(false);
  const { id, lat, lon, description } = waypoint;
  const title = waypointTitle(waypoint);

  function show(): void {
    onClose();
    router.navigate("/");
    openOnMap({ id, target: { lat, lon } });
    if (!waypoint.visible) void attempt(updateWaypoints([id], { visible: true }), t("common.saveFailed"));
  }

  if (renaming) {
    const rename = (name: string): Promise<void> => updateWaypoints([id], { name });
    return <RenameSheet name={waypoint.name} rename={rename} onClose={() => setRenaming(false)} />;
  }
  return (
    <Sheet
      visible
      title={title}
      subtitle={categoryName(waypoint)}
      onClose={onClose}
      footer={<Button large icon="map-outline" label={t("library.trail.showOnMap")} onPress={show} />}
    >
      <View className="flex-row">
        <FigureGrid figures={waypointFigures(waypoint, units)} />
      </View>
      <ItemActions
        onRename={() => setRenaming(true)}
        onExport={() => exportAsGpx(title, [waypoint])}
        onDelete={() => confirmDeleteWaypoints(t("library.delete.title", { name: title }), [waypoint])}
      />
      {description !== "" && <AppText tone="muted">{description}</AppText>}
    </Sheet>
  );
}
