import { device, isAndroid } from "./device";

export const ActivityAction = {
  LOCATION_SOURCE_SETTINGS: "android.settings.LOCATION_SOURCE_SETTINGS",
  REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: "android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
  TTS_SETTINGS: "com.android.settings.TTS_SETTINGS",
};

export async function startActivityAsync(action: string, { data }: { data?: string } = {}) {
  if (!isAndroid) throw new Error("IntentLauncher.startActivityAsync is not available on iOS");
  device.intents.push({ action, data });
  if (action === ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS) device.batteryRestricted = false;
  if (action === ActivityAction.LOCATION_SOURCE_SETTINGS) device.servicesOn = true;
  return { resultCode: -1 };
}
