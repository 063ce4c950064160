import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs an `expo` command with no network and gives its output. Rejects when it fails. */
export async function expo(...args: string[]) {
  // NODE_ENV is "test" here, and would change how Babel builds the app.
  const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } as const;
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], { env, maxBuffer: 2 ** 26 });
  return stdout;
}
