import { device } from "./device";

const { appStateListeners } = device.process;

export default {
  isAvailable: true,
  get currentState() {
    return device.appState;
  },
  addEventListener(type: string, listener: (state?: string) => void) {
    const entry = { type, listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  },
};
