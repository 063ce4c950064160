import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from "expo-secure-store";

import type { KeyValues } from "@/services/storage/disk";

// By default iOS hides an item while the phone is locked, and an item keeps the class of its first write.
const READABLE_LOCKED = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const keychain: KeyValues = {
  getItem: (key) => getItemAsync(key, READABLE_LOCKED),
  setItem: (key, text) => setItemAsync(key, text, READABLE_LOCKED),
};
