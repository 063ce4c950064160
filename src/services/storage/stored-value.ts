import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Null when nothing is stored. Rejects when what is stored can't be read. */
  load(): Promise<Value | null>;
  save(value: Value): Promise<void>;
}

/** A small, versioned value in AsyncStorage. Anything that grows belongs on the disk. */
export function storedValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  return {
    async load() {
      const text = await AsyncStorage.getItem(key);
      return text === null ? null : envelope.parse(JSON.parse(text)).value;
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
  };
}
