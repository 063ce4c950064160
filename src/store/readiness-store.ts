import { create } from "zustand";

import { hasVoiceFor } from "@/services/audio/voices";
import { isBatteryRestricted } from "@/services/battery";
import { type LocationAccess, readLocationAccess } from "@/services/location/access";

import { useSettingsStore } from "./settings-store";

export interface Readiness extends LocationAccess {
  batteryRestricted: boolean;
}

/** Why the ride check is open. "check" and "locate" start nothing. */
export type ReadinessRequest =
  | { purpose: "follow" | "record" | "alertsOnly"; start: () => Promise<void> }
  | { purpose: "check" | "locate"; start?: undefined };

interface ReadinessState {
  readiness: Readiness | null;
  /** Apart from the rest, as a speech engine can take seconds to answer. Null until it has. */
  hasVoice: boolean | null;
  request: ReadinessRequest | null;
}

export const useReadinessStore = create<ReadinessState>(() => ({ readiness: null, hasVoice: null, request: null }));

export function mayLocate({ level }: LocationAccess): boolean {
  return level === "whileUsing" || level === "always";
}

export async function readReadiness(): Promise<Readiness> {
  void hasVoiceFor(useSettingsStore.getState().language).then((hasVoice) => useReadinessStore.setState({ hasVoice }));
  const [access, batteryRestricted] = await Promise.all([readLocationAccess(), isBatteryRestricted()]);
  const readiness = { ...access, batteryRestricted };
  useReadinessStore.setState({ readiness });
  return readiness;
}

export function askReadiness(request: ReadinessRequest): void {
  useReadinessStore.setState({ request });
}

export function closeReadiness(): void {
  useReadinessStore.setState({ request: null });
}
