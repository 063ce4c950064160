import { isOnScreen, onVisibilityChange } from "@/services/app-visibility";
import { hasVoiceFor } from "@/services/audio/voices";
import { askForBatteryExemption, isBatteryRestricted } from "@/services/battery";

import { phone } from "./support/phone";

jest.mock("expo-constants", () => ({ expoConfig: { android: { package: "com.offroadgps.app" } } }));

const { device, isAndroid } = phone;

test("only Android restricts the battery, and is asked to exempt this app", async () => {
  device.batteryRestricted = true;
  expect(await isBatteryRestricted()).toBe(isAndroid);
  await askForBatteryExemption();
  expect(await isBatteryRestricted()).toBe(false);
  expect(device.intents.map(({ data }) => data)).toEqual(isAndroid ? ["package:com.offroadgps.app"] : []);
});

test("a voice counts for its language in any region", async () => {
  device.voices = ["pt-BR", "en_AU", "fil-PH"];
  expect(await Promise.all(["pt", "en", "fi", "de"].map(hasVoiceFor))).toEqual([true, true, false, false]);
});

test("leaving the screen and coming back are each reported once", async () => {
  const changes: boolean[] = [];
  const stop = onVisibilityChange((onScreen) => changes.push(onScreen));
  await phone.lock();
  expect(isOnScreen()).toBe(false);
  await phone.unlock();
  stop();
  await phone.lock();
  expect(changes).toEqual([false, true]);
});
