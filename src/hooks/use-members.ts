import { useEffect, useState } from "react";

import { seenAt, type SeenMember } from "@/lib/live/roster";
import { onVisibilityChange } from "@/services/app-visibility";
import { useLiveStore } from "@/store/live-store";

const REFRESH_MS = 5000;

/** In order of joining, the rider included. Renders its component at every position and as time passes. */
export function useMembers(): SeenMember[] {
  const members = useLiveStore((live) => live.members);
  const serverAheadMs = useLiveStore((live) => live.serverAheadMs);
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const refresh = (): void => setNow(Date.now());
    const ticker = setInterval(refresh, REFRESH_MS);
    const stopWatching = onVisibilityChange(refresh);
    return () => {
      clearInterval(ticker);
      stopWatching();
    };
  }, []);
  return Object.values(members).map((member) => seenAt(member, now + serverAheadMs));
}
