import { writeFile } from "node:fs/promises";

import { writeGpx } from "@/lib/gpx/write-gpx";

import { importFile } from "./inspect";

/** Imports a file and exports all that it held. Prints a line of JSON with what the import warned of. */
export async function exportFile(from: string, to: string): Promise<void> {
  const content = await importFile(from);
  const bytes = await writeGpx(content);
  await writeFile(to, bytes);
  console.log(JSON.stringify({ file: to, sizeBytes: bytes.length, warnings: content.warnings }));
}
