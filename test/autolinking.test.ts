import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";

const { devDependencies } = JSON.parse(readFileSync("package.json", "utf8"));
const holding = (path) => Object.keys(devDependencies).filter((name) => existsSync(`node_modules/${name}/${path}`));

function autolinking(command, platform) {
  const cli = "node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js";
  const args = [cli, command, "--platform", platform, "--json"];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: "utf8" }));
}

// The app's libraries are devDependencies, so that an installed server goes without them.
test.each(["ios", "android"])("every library with %s code is linked into the app", (platform) => {
  const linked = [
    ...autolinking("resolve", platform === "ios" ? "apple" : platform).modules.map(({ packageName }) => packageName),
    ...Object.keys(autolinking("react-native-config", platform).dependencies),
  ];
  // jest-expo's "ios" folder is a test preset.
  const native = holding(platform === "ios" ? "ios" : "android/src").filter((name) => name !== "jest-expo");
  expect(native).toContain("expo-location");
  expect(native.filter((name) => !linked.includes(name))).toEqual([]);
});
