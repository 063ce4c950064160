import { z } from "zod";
import { create } from "zustand";

import { translator } from "@/i18n/translator";
import { storedValue } from "@/services/storage/stored-value";
import { BASE_MAPS } from "@/types/settings";

const layersSchema = z.object({ style: z.enum(BASE_MAPS), fuelShown: z.boolean() });
type LayerChoices = z.infer<typeof layersSchema>;

const stored = storedValue("layers", layersSchema, () => translator.t("library.storage.layers"));

export const useLayersStore = create<LayerChoices>(() => ({ style: "topo", fuelShown: true }));

export async function loadLayers(): Promise<void> {
  useLayersStore.setState((await stored.load()) ?? {});
}

/** Rejects, changing nothing, when the change can't be stored. */
export async function changeLayers(change: Partial<LayerChoices>): Promise<void> {
  useLayersStore.setState(await stored.update((choices) => ({ ...(choices ?? useLayersStore.getState()), ...change })));
}
