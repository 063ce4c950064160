import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValues } from "@/services/storage/disk";

/** A browser has no keychain, so this is the page's local storage. */
export const keychain: KeyValues = AsyncStorage;
