import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { WaypointEditor } from "@/components/waypoint/waypoint-editor";
import { newWaypoint, useLibraryStore } from "@/store/library-store";
import type { Waypoint } from "@/types/library";

function waypointAt(lat: number, lon: number): Waypoint | undefined {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? newWaypoint({ lat, lon }) : undefined;
}

/** `?id=` edits a waypoint, and `?lat=&lon=` adds one. */
export default function WaypointRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, lat, lon } = useLocalSearchParams<{ id?: string; lat?: string; lon?: string }>();
  const stored = useLibraryStore(({ waypoints }) => waypoints.find((waypoint) => waypoint.id === id));
  const fresh = useMemo(() => (lat && lon ? waypointAt(Number(lat), Number(lon)) : undefined), [lat, lon]);
  const waypoint = stored ?? fresh;
  const title = t(fresh ? "waypoints.editor.addTitle" : "waypoints.editor.editTitle");

  if (waypoint) return <WaypointEditor key={waypoint.id} title={title} original={waypoint} isNew={!stored} />;
  return (
    <Screen back title={title}>
      <EmptyState
        icon="location-outline"
        title={t("waypoints.editor.missingTitle")}
        body={t("waypoints.editor.missingBody")}
      />
    </Screen>
  );
}
