import { fileURLToPath } from "node:url";
import { configDefaults, defineConfig } from "vitest/config";

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@/assets": folder("assets"), "@test": folder("test"), "@": folder("src") } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: "logic",
          include: ["{src,server,scripts,test}/**/*.test.ts"],
          exclude: [...configDefaults.exclude, "test/phone/**"],
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: "browser",
          include: ["e2e/**/*.test.ts"],
          globalSetup: "e2e/support/global-setup.ts",
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
