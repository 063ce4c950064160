// Lets this file import TypeScript from src.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { version } from "./package.json";
import { permissions as de } from "./src/i18n/de/permissions";
import { permissions } from "./src/i18n/en/permissions";
import { permissions as es } from "./src/i18n/es/permissions";
import { permissions as fr } from "./src/i18n/fr/permissions";
import { permissions as pt } from "./src/i18n/pt/permissions";

const APP_ID = "com.offroadgps.app";
const GPX_UTI = "com.topografix.gpx";
/** Senders label GPX files with any of these, and often give no extension, so the content decides. */
const GPX_TYPES = ["application/gpx+xml", "application/gpx", "application/xml", "text/xml", "application/octet-stream"];
const SPLASH_BACKGROUND = "#0c0a09";

/** expo-image-picker won't open the camera without this on Android 9 and older, so it is kept for those alone. */
const withStorageForOldCameras: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    for (const { $ } of mod.modResults.manifest["uses-permission"] ?? []) {
      if ($["android:name"] !== "android.permission.WRITE_EXTERNAL_STORAGE") continue;
      Object.assign($, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
    }
    return mod;
  });

function iosTexts(texts: Record<keyof typeof permissions, string>): { ios: Record<string, string> } {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: texts.location,
      NSLocationAlwaysAndWhenInUseUsageDescription: texts.backgroundLocation,
      NSLocationAlwaysUsageDescription: texts.backgroundLocation,
      NSCameraUsageDescription: texts.camera,
      NSPhotoLibraryUsageDescription: texts.photos,
      NSMicrophoneUsageDescription: texts.microphone,
    },
  };
}

const config: ExpoConfig = {
  name: "Off Road GPS",
  slug: "off-road-gps",
  scheme: "offroadgps",
  version,
  locales: { en: iosTexts(permissions), es: iosTexts(es), fr: iosTexts(fr), pt: iosTexts(pt), de: iosTexts(de) },
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_UTI,
          UTTypeDescription: "GPX",
          UTTypeConformsTo: ["public.xml"],
          UTTypeTagSpecification: { "public.filename-extension": ["gpx"], "public.mime-type": ["application/gpx+xml"] },
        },
      ],
      // Another app may have claimed the extension under a type of its own, which will still be XML.
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "GPX",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [GPX_UTI, "public.xml"],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/images/adaptive-icon.png", backgroundColor: SPLASH_BACKGROUND },
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [{ scheme: "content" }, { scheme: "file" }, ...GPX_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
    predictiveBackGestureEnabled: false,
    softwareKeyboardLayoutMode: "resize",
    permissions: [
      // expo-task-manager delivers each fix as a persisted job, and without this the first one crashes the app.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
      "android.permission.VIBRATE",
    ],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.READ_EXTERNAL_STORAGE"],
  },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    "expo-router",
    "expo-dev-client",
    "expo-asset",
    "expo-font",
    "expo-localization",
    "@maplibre/maplibre-react-native",
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 200, backgroundColor: SPLASH_BACKGROUND },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysAndWhenInUsePermission: permissions.backgroundLocation,
        locationAlwaysPermission: permissions.backgroundLocation,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-sharing",
      {
        // Files of several types are shared together as "application/*" or "*/*", which these match too.
        android: { enabled: true, singleShareMimeTypes: GPX_TYPES, multipleShareMimeTypes: GPX_TYPES },
        ios: { enabled: true, appGroupId: `group.${APP_ID}`, activationRule: { supportsFileWithMaxCount: 100 } },
      },
    ],
    ["expo-audio", { microphonePermission: permissions.microphone, enableBackgroundPlayback: true }],
    [
      "expo-image-picker",
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: permissions.microphone,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default withStorageForOldCameras(config);
