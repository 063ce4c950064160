import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ride/banner";
import { RoundButton } from "@/components/ui/round-button";
import { useUnits } from "@/hooks/use-units";
import { waypointTitle } from "@/lib/alerts/naming";
import { useLibraryStore } from "@/store/library-store";
import { showOnMap, useMapStore } from "@/store/map-store";
import { closeOpened, useOpenedStore } from "@/store/opened-store";

import { trailFigures, waypointFigures } from "./figures";

/** Over the map: the name and figures of what was opened from the Library. */
export function OpenedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const opened = useOpenedStore((store) => store.opened);
  const item = useLibraryStore(
    ({ trails, waypoints }) =>
      opened && (trails.find(({ id }) => id === opened.id) ?? waypoints.find(({ id }) => id === opened.id)),
  );
  // The banner itself covers part of the map, so the item is framed again in what is left.
  const clearTop = useMapStore((map) => map.clearance?.top);
  const target = item?.visible ? opened?.target : undefined;
  useEffect(() => target && showOnMap(target), [target, clearTop]);

  if (!item?.visible) return null;
  const isTrail = "kind" in item;
  const figures = (isTrail ? trailFigures(item, units) : waypointFigures(item, units)).slice(0, 2);
  return (
    <Banner
      look="notice"
      icon={isTrail ? "trail-sign" : "location"}
      title={isTrail ? item.name : waypointTitle(item)}
      body={figures.map(([label, value]) => `${label}: ${value}`).join("\n")}
    >
      <RoundButton look="map" icon="close" label={t("common.close")} onPress={closeOpened} />
    </Banner>
  );
}
