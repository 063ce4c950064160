import { device } from "./device";

/** The native half of expo-linking. */
export default {
  getLinkingURL: () => device.linkingUrl,
  clearInitialURL: () => void (device.linkingUrl = null),
  addListener: () => ({ remove() {} }),
};
