import { device } from "./device";

export default {
  vibrate: (pattern: number | number[] = 400) => void device.vibrations.push(pattern),
  cancel() {},
};
