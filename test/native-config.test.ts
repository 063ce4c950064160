import { existsSync } from "node:fs";

import { beforeAll, describe, expect, test } from "vitest";

import { permissions } from "@/i18n/en/permissions";

import { expo } from "./expo-cli";

let infoPlist: Record<string, unknown>;
let declared: Record<string, string>[];
let application: Record<string, string>;
let config: string;
let filters: Record<"action" | "category" | "data", { $: Record<string, string> }[]>[];

const nameOf = (entry: Record<string, string>) => entry["android:name"].replace("android.permission.", "");

beforeAll(async () => {
  config = await expo("config", "--type", "introspect", "--json");
  const { ios, android } = JSON.parse(config)._internal.modResults;
  infoPlist = ios.infoPlist;
  application = android.manifest.manifest.application[0].$;
  filters = android.manifest.manifest.application[0].activity[0]["intent-filter"];
  declared = android.manifest.manifest["uses-permission"].map((entry: { $: object }) => entry.$);
}, 120_000);

describe("the Android manifest", () => {
  test("asks for what locked alerts need, and for nothing else", () => {
    const asked = declared.filter((entry) => !entry["tools:node"] && !entry["android:maxSdkVersion"]);
    expect(asked.map(nameOf).sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
      "VIBRATE",
    ]);
  });

  test("has no backup rules: those of expo-secure-store's plugin would leave out every track and waypoint", () => {
    expect(application["android:allowBackup"]).toBe("true");
    expect(Object.keys(application).filter((key) => /fullBackupContent|dataExtractionRules/.test(key))).toEqual([]);
  });

  test("removes what libraries would add", () => {
    const removed = declared.filter((entry) => entry["tools:node"] === "remove");
    expect(removed.map(nameOf).sort()).toEqual(["READ_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"]);
  });

  test("keeps storage only up to Android 9, whose camera needs it", () => {
    const storage = declared.filter((entry) => nameOf(entry) === "WRITE_EXTERNAL_STORAGE");
    expect(storage).toMatchObject([{ "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" }]);
  });
});

describe("Info.plist", () => {
  test("lets location and audio run with the phone locked", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "audio"]));
  });

  test("explains each permission in the app's own words", () => {
    expect(infoPlist).toMatchObject({
      NSLocationWhenInUseUsageDescription: permissions.location,
      NSLocationAlwaysAndWhenInUseUsageDescription: permissions.backgroundLocation,
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
      NSMicrophoneUsageDescription: permissions.microphone,
    });
    expect(JSON.stringify(infoPlist)).not.toContain("Allow $(PRODUCT_NAME)");
  });
});

describe("GPX files from other apps", () => {
  const TYPES = ["application/gpx+xml", "application/gpx", "application/xml", "text/xml", "application/octet-stream"];

  test.each([
    ["VIEW", ["content", "file", ...TYPES]],
    ["SEND", TYPES],
    ["SEND_MULTIPLE", TYPES],
  ])("reach Android by %s under each type that senders use, whatever their path", (wanted, values) => {
    const taken = filters
      .filter(({ action }) => action[0].$["android:name"] === `android.intent.action.${wanted}`)
      .filter(({ category }) => category[0].$["android:name"] === "android.intent.category.DEFAULT")
      .map(({ data }) => data.flatMap(({ $ }) => Object.values($)));
    // The development client adds a scheme of its own to each VIEW filter.
    expect(taken.map((each) => each.filter((value) => !value.startsWith("exp+")))).toContainEqual(values);
  });

  test("reach iOS as a copy, and through a share extension that takes several files", () => {
    expect(infoPlist).toMatchObject({
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: "com.topografix.gpx",
          UTTypeConformsTo: ["public.xml"],
          UTTypeTagSpecification: { "public.filename-extension": ["gpx"] },
        },
      ],
      CFBundleDocumentTypes: [{ LSItemContentTypes: ["com.topografix.gpx", "public.xml"] }],
      LSSupportsOpeningDocumentsInPlace: false,
      ExpoShareIntoAppGroupId: "group.com.offroadgps.app",
    });
    expect(config).toContain('"supportsFileWithMaxCount":100');
  });
});

test("the icons and the splash that the config names exist", () => {
  const images = new Set(config.match(/\.\/assets\/images\/[\w-]+\.png/g));
  expect(images.size).toBe(4);
  expect([...images].filter((image) => !existsSync(image))).toEqual([]);
});
