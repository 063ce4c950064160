import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { isFinished } from "@/lib/corridor/corridor-state";
import { drawsFrom, needsOf } from "@/lib/corridor/map-needs";
import type { Corridor } from "@/types/offline";

import { styleQuery } from "./use-base-style";

/** A finished corridor shows as failed while today's style can't draw it. Nothing is stored, as that may pass. */
export function useCheckedCorridor(corridor: Corridor): Corridor {
  const { state, style, tileTemplates } = corridor;
  const finished = isFinished(state);
  // Never fresh, as the download that has just finished may have met a newer style.
  const { data, isPending } = useQuery({ ...styleQuery(style, false), enabled: finished, staleTime: 0 });
  const needs = useMemo(() => data && needsOf(data), [data]);
  if (!finished || isPending || !tileTemplates) return corridor;
  if (needs && drawsFrom(needs, tileTemplates)) return corridor;
  return { ...corridor, state: "failed", fault: "readdressed", progress: 0, sizeBytes: 0 };
}
