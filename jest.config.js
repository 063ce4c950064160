const FAKES = {
  "@maplibre/maplibre-react-native": "maplibre.tsx",
  "@react-native-async-storage/async-storage": "async-storage.ts",
  "expo-audio": "expo-audio.ts",
  "expo-battery": "expo-battery.ts",
  "expo-crypto": "expo-crypto.ts",
  "expo-document-picker": "expo-document-picker.ts",
  "expo-file-system": "expo-file-system.ts",
  "expo-image-picker": "expo-image-picker.ts",
  "expo-intent-launcher": "expo-intent-launcher.ts",
  "expo-localization": "expo-localization.ts",
  "expo-location": "expo-location.ts",
  "expo-network": "expo-network.ts",
  "expo-secure-store": "expo-secure-store.ts",
  "expo-sms": "expo-sms.ts",
  "expo-sharing": "expo-sharing.ts",
  "expo-speech": "expo-speech.ts",
  "expo-task-manager": "expo-task-manager.ts",
};

// Packages that ship only as ES modules, or as source for Metro.
const TRANSFORMED = [
  "@?expo",
  "@?react-native",
  "@exodus",
  "@shopify",
  "encoding-sniffer",
  "entities",
  "flatbush",
  "flatqueue",
  "nativewind",
  "standard-navigation",
];

function project(platform) {
  const { transform, moduleNameMapper, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test/phone"],
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setup.ts"],
    moduleNameMapper: {
      ...Object.fromEntries(
        Object.entries(FAKES).map(([name, file]) => [`^${name}$`, `<rootDir>/test/phone/fakes/${file}`]),
      ),
      "\\.css$": "<rootDir>/test/phone/fakes/stylesheet.ts",
      ...moduleNameMapper,
    },
    transform: {
      "\\.wav$": "<rootDir>/test/phone/support/sound-name-transform.js",
      "\\.mjs$": transform["\\.[jt]sx?$"],
      ...transform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`, ...transformIgnorePatterns.slice(1)],
  };
}

// The first run of a test compiles what it loads, which takes longer than the test.
module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
