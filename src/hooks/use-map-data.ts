import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { translator } from "@/i18n/translator";
import { writeFollowed } from "@/lib/map/followed-shapes";
import type { Breather, Piece } from "@/lib/map/line-pieces";
import { NO_FEATURES } from "@/lib/map/shapes";
import { drawTrails, nearestTrails, planTrails, type TrailTexts } from "@/lib/map/trail-shapes";
import { createPacer } from "@/services/pacer";
import { notifier } from "@/services/notifier";
import { loadLine, useLibraryStore } from "@/store/library-store";
import { useMapStore } from "@/store/map-store";
import { shownRide, useRideStore } from "@/store/ride-store";
import type { FollowedLine } from "@/types/ride";

/** Runs paced work for an effect, and returns the cleanup that calls it off. */
function untilCleanup(work: (breathe: Breather) => Promise<void>): () => void {
  let wanted = true;
  const pause = createPacer();
  void work(() => pause().then(() => wanted));
  return () => {
    wanted = false;
  };
}

/** GeoJSON text of the visible trails other than the followed one. It fills in as they load. */
export function useTrailsData(): string {
  const followedId = useRideStore((ride) => shownRide(ride).followed?.trailId);
  const trails = useLibraryStore(
    useShallow((library) => library.trails.filter(({ id, visible }) => visible && id !== followedId)),
  );
  const focus = useMapStore((map) => map.focus);
  // Joined into one string, so that a moving view starts no drawing while the same trails are nearest.
  const nearestIds = useMemo(() => nearestTrails(trails, focus).join(), [trails, focus]);
  const [texts] = useState<TrailTexts>(() => new Map());
  const [data, setData] = useState(NO_FEATURES);

  useEffect(
    () =>
      untilCleanup(async (breathe) => {
        const plan = planTrails(trails, nearestIds.split(","));
        const unread = await drawTrails(plan, { texts, loadLine, breathe, show: setData });
        const names = trails.filter(({ id }) => unread.includes(id)).map(({ name }) => name);
        if (names.length > 0) notifier.notify(translator.t("ride.map.unreadable"), names.join(", "));
      }),
    [trails, nearestIds, texts],
  );
  return data;
}

export function useFollowedData(followed: FollowedLine | null, pieces: Piece[]): string {
  const [written, setWritten] = useState<{ pieces: Piece[]; data: string } | null>(null);
  useEffect(() => {
    if (!followed) return;
    return untilCleanup(async (breathe) => {
      const data = await writeFollowed(followed, pieces, breathe);
      if (data) setWritten({ pieces, data });
    });
  }, [followed, pieces]);
  return written?.pieces === pieces ? written.data : NO_FEATURES;
}
