import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";

/** True while Android may hold back fixes to save the battery. */
export async function isBatteryRestricted(): Promise<boolean> {
  return Platform.OS === "android" && isBatteryOptimizationEnabledAsync();
}

/** Shows Android's own question, and resolves once the rider has answered it. */
export async function askForBatteryExemption(): Promise<void> {
  if (Platform.OS !== "android") return;
  await startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
