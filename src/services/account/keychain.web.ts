import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Keychain } from "./keychain";

/** A browser has no keychain, so this is the page's local storage. */
export const keychain: Keychain = AsyncStorage;
