import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import { isOnScreen, onVisibilityChange } from "@/services/app-visibility";

import type { LocationAccess } from "./types";

export type { LocationAccess };

export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    const level = foreground.status === Location.PermissionStatus.UNDETERMINED ? "unasked" : "denied";
    return { level, precise: false, servicesOn, canAskAgain: foreground.canAskAgain };
  }
  return {
    level: background.granted ? "always" : "whileUsing",
    precise: foreground.android?.accuracy !== "coarse" && foreground.ios?.accuracy !== "reduced",
    servicesOn,
    canAskAgain: background.canAskAgain,
  };
}

/** Android gives the answer just before the app is back on screen, where a ride's service can't start yet. */
function backOnScreen(): Promise<void> {
  return new Promise((resolve) => {
    if (isOnScreen()) return resolve();
    const stop = onVisibilityChange(() => {
      stop();
      resolve();
    });
  });
}

export async function askForLocation(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  await backOnScreen();
  return readLocationAccess();
}

export async function askForBackgroundLocation(): Promise<LocationAccess> {
  await Location.requestBackgroundPermissionsAsync();
  await backOnScreen();
  return readLocationAccess();
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

/** iOS has no public link to its location switch, so there this opens the nearest page. */
export async function turnOnLocationServices(): Promise<void> {
  if (Platform.OS === "android") await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  else await openAppSettings();
}
