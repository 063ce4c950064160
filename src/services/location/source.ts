import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Platform } from "react-native";

import { isOnScreen, onVisibilityChange } from "@/services/app-visibility";

import { toFix } from "./to-fix";
import type { DeliveryHandler, FeedMode, FeedNotice, LocationSource } from "./types";

// The phone stores this name with the registration, so it must not change between releases.
const TASK_NAME = "ride-location";

// With any minimum distance, a parked phone gives no fixes and could not be told from lost GPS.
const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };

let handler: DeliveryHandler = async () => {};
let watch: Location.LocationSubscription | null = null;
let wanted: { mode: FeedMode; notice: FeedNotice } | null = null;
let changes: Promise<unknown> = Promise.resolve();
/** Set once this process has fully started the task. A registration outlives the process; its service does not. */
let runningNotice: FeedNotice | null = null;

function deliver(locations: Location.LocationObject[]): Promise<void> {
  return handler(locations.flatMap((location) => toFix(location) ?? []));
}

function stopWatch(): void {
  watch?.remove();
  watch = null;
}

async function startWatch(): Promise<void> {
  watch ??= await Location.watchPositionAsync(
    { ...EVERY_SECOND, mayShowUserSettingsDialog: false },
    // On iOS the watch measures altitude from sea level and the task from the ellipsoid. A track must never mix them.
    (location) => void deliver([{ ...location, coords: { ...location.coords, altitudeAccuracy: null } }]),
    () => {
      // An error ends the watch on iOS. Forgetting it lets the next run start another.
      stopWatch();
      void deliver([]);
    },
  );
}

async function stopTask(): Promise<void> {
  runningNotice = null;
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

async function startTask(notice: FeedNotice): Promise<void> {
  const upToDate = runningNotice?.title === notice.title && runningNotice.body === notice.body;
  // Android refuses a start from the background, so there a task that is running is left as it is.
  if ((await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) && (upToDate || !isOnScreen())) return;

  const servicesOn = await Location.hasServicesEnabledAsync();
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...EVERY_SECOND,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.OtherNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });
  // With location switched off Android accepts the start and requests nothing, so it has to be made again.
  runningNotice = servicesOn ? notice : null;
}

async function change(mode: FeedMode, notice: FeedNotice): Promise<void> {
  if (mode !== "screen") stopWatch();
  if (mode !== "background") await stopTask();
  if (mode === "screen") await startWatch();
  if (mode === "background") await startTask(notice);
}

function run(mode: FeedMode, notice: FeedNotice): Promise<void> {
  wanted = { mode, notice };
  const changed = changes.then(() => change(mode, notice));
  changes = changed.catch(() => {});
  return changed;
}

/** Completes what could not be done from the background or with location off. Nobody awaits it, so it never rejects. */
function repair(): void {
  if (wanted && isOnScreen()) run(wanted.mode, wanted.notice).catch(() => {});
}

export const locationSource: LocationSource = {
  onDelivery(onFixes) {
    handler = onFixes;
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      deliver(data?.locations ?? []),
    );
    onVisibilityChange(repair);
    // Switching location on from Android's quick settings never takes the app off the screen.
    if (Platform.OS === "android") AppState.addEventListener("focus", repair);
  },
  run,
  async lastKnown() {
    // It rejects without permission, and then nothing is known.
    const location = await Location.getLastKnownPositionAsync().catch(() => null);
    return location && toFix(location);
  },
};
