import { z } from "zod";

import { createQueue } from "@/lib/async/queue";
import type { StoredValue } from "@/services/storage/stored-value";

import { keychain } from "./keychain";

const FORMAT_VERSION = 1;

const inTurn = createQueue();

/** A versioned value in the keychain. A damaged one loads as null. Loading rejects only when the keychain does. */
export function secretValue<Value>(key: string, schema: z.ZodType<Value>): Pick<StoredValue<Value>, "load" | "save"> {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  return {
    async load() {
      const text = await inTurn(() => keychain.getItem(key));
      try {
        return text === null ? null : envelope.parse(JSON.parse(text)).value;
      } catch {
        return null;
      }
    },
    save: (value) => inTurn(() => keychain.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))),
  };
}
