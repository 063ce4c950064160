import { behave, device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();

export const WHEN_UNLOCKED = "whenUnlocked";
export const AFTER_FIRST_UNLOCK = "afterFirstUnlock";

function call<Result>(key: string, effect: () => Result) {
  return native(() => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    return behave(device.keychain.behaviour, effect);
  });
}

/** The fake phone is locked whenever the app is in the background. */
function requireAccess(accessible: string) {
  const open = accessible === AFTER_FIRST_UNLOCK || device.appState !== "background";
  if (!isAndroid && !(open && device.keychain.unlockedSinceRestart)) throw new Error("User interaction is not allowed");
}

export const getItemAsync = (key: string) =>
  call(key, () => {
    device.keychain.reads++;
    const item = device.keychain.items.get(key);
    if (item) requireAccess(item.accessible);
    return item?.text ?? null;
  });

/** Overwriting changes the text and keeps the class. */
export const setItemAsync = (key: string, text: string, { keychainAccessible = WHEN_UNLOCKED } = {}) =>
  call(key, () => {
    const accessible = device.keychain.items.get(key)?.accessible ?? keychainAccessible;
    requireAccess(accessible);
    device.keychain.items.set(key, { text, accessible });
  });

/** What deleting the app does to small values: only the iOS keychain outlives it. */
export function uninstall() {
  device.keyValues.clear();
  if (isAndroid) device.keychain.items.clear();
}
