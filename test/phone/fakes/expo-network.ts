import { device, nativeCalls } from "./device";

const native = nativeCalls();
const own = device.process;

export const NetworkStateType = { NONE: "NONE", WIFI: "WIFI", CELLULAR: "CELLULAR" };

function state() {
  const isConnected = device.network !== "NONE";
  return { type: device.network, isConnected, isInternetReachable: isConnected };
}

export const getNetworkStateAsync = () => native(state);

export function addNetworkStateListener(listener: (event: ReturnType<typeof state>) => void) {
  const changed = () => listener(state());
  own.networkListeners.add(changed);
  return { remove: () => own.networkListeners.delete(changed) };
}
