import type { Fix } from "@/types/geo";

import { toFix } from "./to-fix";
import type { DeliveryHandler, LocationSource } from "./types";

const REPEAT_MS = 1000;
// Longer than the repeat, so that a moving browser's slightly late report is not taken for a stop.
const STANDING_AFTER_MS = 1500;

let handler: DeliveryHandler = async () => {};
let watchId: number | null = null;
let repeat: ReturnType<typeof setTimeout> | undefined;
let latest: Fix | null = null;

/** A browser reports only changes. A phone gives a fix each second, so the position is repeated while it holds. */
function deliver(position: Fix, repeatInMs: number): void {
  // The browser's own timestamp can be older than the last repeat.
  const fix = { ...position, at: Math.max(Date.now(), (latest?.at ?? 0) + 1) };
  latest = fix;
  repeat = setTimeout(() => deliver({ ...fix, speedMps: 0, headingDeg: null }, REPEAT_MS), repeatInMs);
  void handler([fix]);
}

function stopWatch(): void {
  clearTimeout(repeat);
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

function startWatch(): void {
  watchId ??= navigator.geolocation.watchPosition(
    (position) => {
      clearTimeout(repeat);
      const fix = toFix(position);
      if (fix) deliver(fix, STANDING_AFTER_MS);
    },
    (error) => {
      clearTimeout(repeat);
      if (error.code === error.PERMISSION_DENIED) stopWatch();
    },
    { enableHighAccuracy: true },
  );
}

export const locationSource: LocationSource = {
  onDelivery(onFixes) {
    handler = onFixes;
  },
  async run(mode) {
    if (mode === "off") stopWatch();
    else startWatch();
  },
  lastKnown: async () => latest,
};
