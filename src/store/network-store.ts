import { create } from "zustand";

import { type Connection, onConnectionChange } from "@/services/network";

/** Online until the phone says otherwise, so that nothing is refused on a guess. */
export const useNetworkStore = create<Connection>(() => ({ online: true, cellular: false }));

/** Returns the call that stops following. */
export function followConnection(): () => void {
  return onConnectionChange((connection) => useNetworkStore.setState(connection));
}
