import { behave, device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();
const call = <Result>(effect: () => Result) => native(() => behave(device.keyValueStore, effect));

/** A change is one transaction: a kill leaves all of it or none. */
function change(effect: () => void) {
  void native(() => device.beforeWrite());
  return call(effect);
}

const ANDROID_DATABASE_BYTES = 6 * 2 ** 20;
const ANDROID_ROW_BYTES = 2 * 2 ** 20;

export default {
  getItem: (key: string) =>
    call(() => {
      const value = device.keyValues.get(key) ?? null;
      if (isAndroid && Buffer.byteLength(value ?? "") > ANDROID_ROW_BYTES) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    }),
  setItem: (key: string, value: string) =>
    change(() => {
      const after = new Map(device.keyValues).set(key, value);
      const bytes = [...after.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
      if (device.diskFull || (isAndroid && bytes > ANDROID_DATABASE_BYTES)) throw new Error("database or disk is full");
      device.keyValues = after;
    }),
  removeItem: (key: string) => change(() => void device.keyValues.delete(key)),
};
