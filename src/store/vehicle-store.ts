import { create } from "zustand";

import { translator } from "@/i18n/translator";
import { type Vehicle, vehicleSchema } from "@/lib/fuel/vehicle";
import { storedValue } from "@/services/storage/stored-value";

const stored = storedValue("vehicle", vehicleSchema, () => translator.t("library.storage.vehicle"));

/** Null until the rider sets one: a guessed range could leave them stranded. */
export const useVehicleStore = create<{ vehicle: Vehicle | null }>(() => ({ vehicle: null }));

export async function loadVehicle(): Promise<void> {
  useVehicleStore.setState({ vehicle: await stored.load() });
}

/** Rejects, changing nothing, when it can't be stored. */
export async function saveVehicle(vehicle: Vehicle): Promise<void> {
  await stored.save(vehicle);
  useVehicleStore.setState({ vehicle });
}
