import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import { valhallaConfig } from "./valhalla-config";

const PACKAGE = "@valhallajs/valhallajs";
const load = createRequire(import.meta.url);

/** Declared here because the package, and so its types, may be absent. */
export interface Actor {
  route(query: object): Promise<unknown>;
  traceAttributes(query: object): Promise<unknown>;
}

export interface Valhalla {
  /** The program that builds a graph. */
  builder: string;
  actorFor(graphFolder: string): Actor;
}

// Never released: the binding finds a thread's engine by its actor's address, so a new actor at a freed address
// would answer from the old one's graph.
const actors = new Map<string, Actor>();

/** Null where the optional package is missing or has no binary for this platform. */
export function loadValhalla(): Valhalla | null {
  try {
    const engine = load(PACKAGE) as { Actor: new (config: object) => Actor };
    return {
      builder: join(dirname(load.resolve(PACKAGE)), process.platform, process.arch, "valhalla_build_tiles"),
      actorFor(graphFolder) {
        const actor = actors.get(graphFolder) ?? new engine.Actor(valhallaConfig(graphFolder));
        actors.set(graphFolder, actor);
        return actor;
      },
    };
  } catch {
    return null;
  }
}
