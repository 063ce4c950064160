import { joinBytes } from "@/lib/bytes/join-bytes";

import type { Disk, KeyValues } from "./disk";

const encoder = new TextEncoder();

/** Storage that lasts as long as the process, for the `ride` command, benchmarks and tests. */
export class MemoryDisk implements Disk {
  /** Each file as the pieces written to it, so that an append costs the same however long the file is. */
  readonly files = new Map<string, Uint8Array[]>();

  async read(name: string): Promise<Uint8Array | null> {
    const pieces = this.files.get(name);
    return pieces ? joinBytes(pieces) : null;
  }

  async write(name: string, content: Uint8Array | string): Promise<void> {
    this.files.set(name, [typeof content === "string" ? encoder.encode(content) : content.slice()]);
  }

  async append(name: string, text: string): Promise<void> {
    const pieces = this.files.get(name) ?? [];
    pieces.push(encoder.encode(text));
    this.files.set(name, pieces);
  }

  async move(from: string, to: string): Promise<void> {
    const pieces = this.files.get(from);
    if (!pieces) throw new Error(`No such file: ${from}`);
    this.files.set(to, pieces);
    this.files.delete(from);
  }

  async remove(name: string): Promise<void> {
    this.files.delete(name);
  }

  async list(folder: string): Promise<string[]> {
    const prefix = `${folder}/`;
    const inside = [...this.files.keys()].filter((name) => name.startsWith(prefix));
    return inside.map((name) => name.slice(prefix.length)).filter((name) => !name.includes("/"));
  }
}

export function memoryKeyValues(values = new Map<string, string>()): KeyValues {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
