import { join } from "node:path";
import { build } from "esbuild";

import { bin } from "../../package.json";
import { inPackage } from "../../server/package-root";

/** Writes the bin under `root`, as one file that imports only the package's `dependencies`. */
export async function bundleBin(root: string): Promise<void> {
  await build({
    absWorkingDir: inPackage(),
    entryPoints: ["server/bin.ts"],
    outfile: join(root, bin["off-road-gps"]),
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    packages: "external",
  });
}
