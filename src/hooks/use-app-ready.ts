import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { translator } from "@/i18n/translator";
import { loadAccount } from "@/store/account-store";
import { loadLayers } from "@/store/layers-store";
import { loadLibrary } from "@/store/library-store";
import { loadSosSetup } from "@/store/sos-store";
import { loadVehicle } from "@/store/vehicle-store";
import { bootRide } from "@/tasks/ride-control";
import { TYPEFACES } from "@/theme/typefaces";

import { attempt } from "./attempt";

/** The ride loads the chosen language, which the others' failures are worded in. */
async function loadRideAndChoices(): Promise<void> {
  await attempt(bootRide());
  await Promise.all([
    attempt(loadSosSetup(), translator.t("sos.contacts.unreadable")),
    attempt(loadLayers()),
    attempt(loadVehicle()),
  ]);
}

/** True once the fonts, the ride and the library have loaded or failed: nothing leaves the rider on the splash. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontError] = useFonts(TYPEFACES);
  const [storesLoaded, setStoresLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadRideAndChoices(), loadLibrary(), loadAccount()]).then(() => setStoresLoaded(true));
  }, []);

  return storesLoaded && (fontsLoaded || fontError !== null);
}
