import { execFileSync } from "node:child_process";

import { openApp } from "./support/open-app";
import { phone } from "./support/phone";

/** Gives class names their styles, by the two steps that Metro takes for a phone. */
function loadStylesheet() {
  const css = execFileSync(process.execPath, ["node_modules/tailwindcss/lib/cli.js", "-i", "src/theme/global.css"], {
    env: { ...process.env, NATIVEWIND_OS: process.env.EXPO_OS },
    stdio: ["ignore", "pipe", "ignore"],
  });
  const { cssToReactNativeRuntime } = jest.requireActual("react-native-css-interop/dist/css-to-rn");
  const { injectData } = jest.requireActual("react-native-css-interop/dist/runtime/native/styles");
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  // The library leaves this step out under jest.
  jest.requireActual("react-native-css-interop/dist/runtime/components");
}

test("classes take their sizes and follow night mode", async () => {
  phone.reset();
  loadStylesheet();
  const { screen, run } = await openApp("/library");
  const { StyleSheet } = jest.requireActual("react-native");
  const titleStyle = () => StyleSheet.flatten(screen.getByText("Bring a track to ride").props.style);

  expect(StyleSheet.flatten(screen.getByLabelText("Import GPX").props.style)).toMatchObject({ minHeight: 56 });
  expect(titleStyle()).toMatchObject({ fontFamily: "Roboto_700Bold", color: "rgba(26, 18, 8, 1)" });

  await run(() => jest.requireActual("@/store/settings-store").changeSettings({ night: "on" }));
  expect(titleStyle().color).toBe("rgba(255, 255, 255, 1)");
});
