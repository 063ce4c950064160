import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { inPackage } from "../../server/package-root";
import { copyEmptyDatabase } from "./database-template";
import { copyValley } from "./valley-template";

export interface TestServer {
  url: string;
  dataDir: string;
  /** Everything that the server has printed so far. */
  lines: string[];
  /** Gives the exit status. A DATA_DIR that the test named is kept. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs one of the server's entries as its npm script does. */
export function spawnEntry(entry: string, args: string[], env: Record<string, string>) {
  return spawnNode(["--import", "tsx", entry, ...args], inPackage(), env);
}

/** Runs Node with none of the developer's own settings. */
export function spawnNode(args: string[], cwd: string, env: Record<string, string>) {
  const system = Object.entries(process.env).filter(([name]) => /^(PATH|HOME|TMPDIR|SystemRoot)$/i.test(name));
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...Object.fromEntries(system), ...env } as never,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const lines: string[] = [];
  const readers = [child.stdout, child.stderr].map((input) =>
    createInterface({ input }).on("line", (line) => lines.push(line)),
  );
  const exited = once(child, "close").then(([status]) => status as number | null);
  const printed = (pattern: RegExp) =>
    new Promise<RegExpMatchArray>((resolve, reject) => {
      const check = (line: string) => {
        const match = line.match(pattern);
        if (match) resolve(match);
      };
      lines.forEach(check);
      readers.forEach((reader) => reader.on("line", check));
      void exited.then(() => reject(new Error(lines.join("\n"))));
    });
  return { child, lines, exited, printed };
}

/** Starts the real server on a free loopback port. Rejects with what it printed if it does not start. */
export async function startTestServer(env: Record<string, string> = {}): Promise<TestServer> {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), "off-road-gps-data-"));
  if (!env.DATA_DIR && !env.DATABASE_URL) await copyEmptyDatabase(dataDir);
  if (!env.DATA_DIR) await copyValley(dataDir);
  const { child, lines, exited, printed } = spawnEntry("server/main.ts", [], { PORT: "0", ...env, DATA_DIR: dataDir });
  const abandon = () => child.kill();
  process.once("exit", abandon);
  const gone = exited.finally(() => {
    process.off("exit", abandon);
    if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
  });
  const [, url] = await printed(/ready at (\S+)/);
  const stop = (signal?: NodeJS.Signals) => {
    child.kill(signal);
    return gone;
  };
  return { url, dataDir, lines, stop };
}
