import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from "expo-network";

export interface Connection {
  online: boolean;
  cellular: boolean;
}

function toConnection({ isConnected, isInternetReachable, type }: NetworkState): Connection {
  return {
    online: isConnected !== false && isInternetReachable !== false,
    cellular: type === NetworkStateType.CELLULAR,
  };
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
