import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";
import { Platform } from "react-native";

export interface Connection {
  online: boolean;
  /** True unless it is known not to be: a VPN hides what it runs over. A browser never says, and counts as Wi-Fi. */
  cellular: boolean;
}

function toConnection({ isConnected, isInternetReachable, type }: NetworkState): Connection {
  const online = isConnected !== false && isInternetReachable !== false;
  const unmetered = Platform.OS === "web" || type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return { online, cellular: online && !unmetered };
}

/** Reports the connection as it is, and then each change. Returns the call that stops listening. */
export function onConnectionChange(listener: (connection: Connection) => void): () => void {
  let changed = false;
  const subscription = addNetworkStateListener((state) => {
    changed = true;
    listener(toConnection(state));
  });
  getNetworkStateAsync().then(
    (state) => !changed && listener(toConnection(state)),
    // The next change will tell.
    () => {},
  );
  return () => subscription.remove();
}
