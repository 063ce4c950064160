import type { z } from "zod";

import { translator } from "@/i18n/translator";
import { createQueue } from "@/lib/async/queue";
import { fromCheckedText, toCheckedText } from "@/lib/library/checked-text";

import { appKeyValues } from "./app-key-values";

const FORMAT_VERSION = 1;

/** Calls run in order. A failure rejects with a message fit to show, and changes nothing. */
export interface StoredValue<Value> {
  /** Null when nothing is stored. Rejects when what is stored can't be read. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
  /** Edits what is stored, not what a load gave, which may have failed. Gives the new value. */
  update(edit: (stored: Value | null) => Value): Promise<Value>;
}

async function keepAside(key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy++) {
    const asideKey = `${key}.unreadable-${copy}`;
    if (((await appKeyValues.getItem(asideKey)) ?? text) === text) return appKeyValues.setItem(asideKey, text);
  }
}

/**
 * A small, versioned value in AsyncStorage. Anything that grows belongs on the disk.
 * One that can't be read is copied aside before it is replaced.
 */
export function storedValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  unreadable: () => string = () => translator.t("library.storage.unreadable"),
): StoredValue<Value> {
  const inTurn = createQueue();

  const update: StoredValue<Value>["update"] = (edit) =>
    inTurn(async () => {
      const text = await appKeyValues.getItem(key);
      const stored = text === null ? null : fromCheckedText(text, FORMAT_VERSION, schema);
      if (text !== null && !stored) await keepAside(key, text);
      const value = edit(stored?.value ?? null);
      await appKeyValues.setItem(key, toCheckedText(FORMAT_VERSION, value));
      return value;
    });

  return {
    load: () =>
      inTurn(async () => {
        const text = await appKeyValues.getItem(key);
        if (text === null) return null;
        const stored = fromCheckedText(text, FORMAT_VERSION, schema);
        if (!stored) throw new Error(unreadable());
        return stored.value;
      }),
    save: async (value) => void (await update(() => value)),
    update,
  };
}
