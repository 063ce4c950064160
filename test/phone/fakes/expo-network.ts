import { device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();
const own = device.process;

export const NetworkStateType = { NONE: "NONE", WIFI: "WIFI", CELLULAR: "CELLULAR", ETHERNET: "ETHERNET" };

function state() {
  const isConnected = device.network !== "NONE";
  // A VPN hides what it runs over: always on iOS, and on Android when it declares nothing.
  const type = isConnected && device.vpn ? (isAndroid ? "VPN" : "UNKNOWN") : device.network;
  return { type, isConnected, isInternetReachable: isConnected };
}

export const getNetworkStateAsync = () => native(state);

export function addNetworkStateListener(listener: (event: ReturnType<typeof state>) => void) {
  const changed = () => listener(state());
  own.networkListeners.add(changed);
  return { remove: () => own.networkListeners.delete(changed) };
}
