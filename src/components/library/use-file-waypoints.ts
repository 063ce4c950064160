import { useMemo } from "react";

import { useLibraryStore } from "@/store/library-store";
import type { SourceFile, Waypoint } from "@/types/library";

export function useFileWaypoints({ id }: SourceFile): { waypoints: Waypoint[]; on: number; total: number } {
  const all = useLibraryStore((library) => library.waypoints);
  return useMemo(() => {
    const waypoints = all.filter((waypoint) => waypoint.sourceFile?.id === id);
    return { waypoints, on: waypoints.filter((waypoint) => waypoint.alertOn).length, total: waypoints.length };
  }, [all, id]);
}
