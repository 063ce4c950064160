jest.mock("react-native/Libraries/AppState/AppState", () => jest.requireActual("../fakes/app-state"));
jest.mock("react-native/Libraries/Vibration/Vibration", () => jest.requireActual("../fakes/vibration"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
