import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** A path inside the package. This file and the packed server bundle both lie one folder below its root. */
export function inPackage(...parts: string[]): string {
  return join(fileURLToPath(new URL("..", import.meta.url)), ...parts);
}
