import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FrostedCard } from "@/components/ui/frosted-card";
import { Sheet } from "@/components/ui/sheet";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import type { FileWaypoints } from "@/lib/waypoint/by-file";
import { updateWaypoints } from "@/store/library-store";
import { exportAsGpx } from "@/tasks/library-actions";

import { confirmDeleteWaypoints } from "./confirm-delete";
import { ItemActions } from "./item-actions";

/** All of one file's waypoints, or all that the rider made. */
export function FileWaypointsSheet({ file, waypoints, onClose }: FileWaypoints & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const title = file?.name ?? t("library.alerts.yours");
  const count = waypoints.length;
  const ids = waypoints.map(({ id }) => id);
  return (
    <Sheet visible title={title} subtitle={t("library.count.waypoints", { count })} onClose={onClose}>
      <FrostedCard>
        <ToggleRow
          label={t("library.showAll")}
          hint={t("library.hiddenHint")}
          value={waypoints.every(({ visible }) => visible)}
          onChange={(visible) => attempt(updateWaypoints(ids, { visible }), t("common.saveFailed"))}
        />
      </FrostedCard>
      <ItemActions
        onExport={() => exportAsGpx(title, waypoints)}
        onDelete={() => confirmDeleteWaypoints(t("library.delete.waypointsTitle", { count }), waypoints)}
      />
    </Sheet>
  );
}
