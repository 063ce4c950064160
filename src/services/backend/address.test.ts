import { afterEach, expect, test, vi } from "vitest";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["production", "https://maps.example/ ", "https://maps.example"],
  ["production", "http://127.0.0.1:8090", "http://127.0.0.1:8090"],
  ["production", "http://maps.example", null],
  ["production", "http://localhost.example", null],
  ["production", "", null],
  ["development", "http://maps.example", "http://maps.example"],
  ["development", "maps.example", null],
])("in a %s build, the address “%s” gives %s", async (mode, address, expected) => {
  vi.stubEnv("NODE_ENV", mode).stubEnv("EXPO_PUBLIC_SERVER_URL", address).resetModules();
  expect((await import("./address")).SERVER_URL).toBe(expected);
});
