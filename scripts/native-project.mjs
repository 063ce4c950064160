// node scripts/native-project.mjs android|ios generates that folder if it is missing, as `expo run` would.
import { execSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const platform = process.argv[2];

if (!existsSync(platform)) {
  // Expo copies itself, React and React Native into `dependencies`, which would add 300 MB to an installed server.
  const manifest = readFileSync("package.json");
  try {
    execSync(`npx expo prebuild --no-install --platform ${platform}`, { stdio: "inherit" });
  } finally {
    writeFileSync("package.json", manifest);
  }
}
