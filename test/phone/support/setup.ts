import { installFakeSocket } from "../fakes/web-socket";

beforeEach(installFakeSocket);

jest.mock("react-native/Libraries/AppState/AppState", () => jest.requireActual("../fakes/app-state"));
jest.mock("react-native/Libraries/Vibration/Vibration", () => jest.requireActual("../fakes/vibration"));
jest.mock("../../../node_modules/expo-linking/build/ExpoLinking", () => jest.requireActual("../fakes/linking-module"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Hermes has no Buffer. Seeing Node's, this package would take Expo's UTF-8-only TextDecoder for a complete one.
jest.mock("../../../node_modules/@exodus/bytes/fallback/platform.native.js", () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual("../../../node_modules/@exodus/bytes/fallback/platform.native.js");
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});
