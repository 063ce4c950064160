import { nudgeFarewells } from "@/services/account/farewells";
import { onVisibilityChange } from "@/services/app-visibility";
import { loadAccount } from "@/store/account-store";
import { refreshGroup, useGroupStore } from "@/store/group-store";
import { useNetworkStore } from "@/store/network-store";

async function catchUp(): Promise<void> {
  await loadAccount();
  nudgeFarewells();
  // In a group, the socket keeps it current. With none, there may be one from another phone or an earlier install.
  if (!useGroupStore.getState().group) await refreshGroup().catch(() => {});
}

/** Catches up with the server now, and whenever the connection or the app comes back. Returns the call that stops. */
export function keepAccountInStep(): () => void {
  void catchUp();
  const stops = [
    useNetworkStore.subscribe(({ online }, before) => online && !before.online && void catchUp()),
    onVisibilityChange((onScreen) => onScreen && void catchUp()),
  ];
  return () => stops.forEach((stop) => stop());
}
