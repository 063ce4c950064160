import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { waypointsOf, waypointsOnlyOf } from "@/lib/library/belonging";
import { useLibraryStore } from "@/store/library-store";
import { useRideStore } from "@/store/ride-store";
import { deleteTrail } from "@/tasks/library-actions";
import type { Trail } from "@/types/library";

export function DeleteTrailSheet({ trail, onClose }: { trail: Trail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { trails, waypoints } = useLibraryStore();
  const followed = useRideStore((ride) => ride.live.followed?.trailId === trail.id);
  const [withWaypoints, setWithWaypoints] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const own = waypointsOnlyOf(trail, trails, waypoints);

  async function remove(): Promise<void> {
    setDeleting(true);
    await attempt(deleteTrail(trail.id, withWaypoints ? own : []), t("library.delete.failed"));
    setDeleting(false);
  }

  const footer = (
    <>
      <Button large kind="danger" label={t(`library.delete.${trail.kind}`)} busy={deleting} onPress={remove} />
      <Button kind="plain" label={t("common.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t("library.delete.title", { name: trail.name })} onClose={onClose} footer={footer}>
      <AppText tone="muted">{t("library.delete.final")}</AppText>
      {followed && <Note kind="warning" text={t("library.delete.followed")} />}
      {own.length < waypointsOf(trail, waypoints).length && <AppText>{t("library.delete.shared")}</AppText>}
      {own.length > 0 && (
        <FrostedCard>
          <ToggleRow
            label={t("library.delete.withWaypoints", { count: own.length })}
            hint={t("library.delete.keptHint")}
            value={withWaypoints}
            onChange={setWithWaypoints}
          />
        </FrostedCard>
      )}
    </Sheet>
  );
}
