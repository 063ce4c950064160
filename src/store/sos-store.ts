import { z } from "zod";
import { create } from "zustand";

import { type SosContact, sosContactSchema } from "@/lib/sos/contact";
import { storedValue } from "@/services/storage/stored-value";

const sosSchema = z.object({
  contacts: z.array(sosContactSchema),
  /** Null for the number of the phone's region. */
  emergencyNumber: z.string().nullable(),
});
type SosSetup = z.infer<typeof sosSchema>;

const stored = storedValue("sos", sosSchema);
const NO_SETUP: SosSetup = { contacts: [], emergencyNumber: null };

export const useSosStore = create<SosSetup>(() => NO_SETUP);

export async function loadSosSetup(): Promise<void> {
  useSosStore.setState((await stored.load()) ?? {});
}

/** Rejects, changing nothing, when the change can't be stored. */
async function change(edit: (setup: SosSetup) => Partial<SosSetup>): Promise<void> {
  const changed = await stored.update((setup) => ({ ...(setup ?? NO_SETUP), ...edit(setup ?? NO_SETUP) }));
  useSosStore.setState(changed);
}

/** Adds or replaces. */
export function saveSosContact(contact: SosContact): Promise<void> {
  return change(({ contacts }) => ({
    contacts: [...new Map([...contacts, contact].map((each) => [each.id, each])).values()],
  }));
}

export function deleteSosContact(id: string): Promise<void> {
  return change(({ contacts }) => ({ contacts: contacts.filter((contact) => contact.id !== id) }));
}

export function setEmergencyNumber(emergencyNumber: string | null): Promise<void> {
  return change(() => ({ emergencyNumber }));
}
