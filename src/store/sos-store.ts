import { z } from "zod";
import { create } from "zustand";

import { createQueue } from "@/lib/async/queue";
import { type SosContact, sosContactSchema } from "@/lib/sos/contact";
import { storedValue } from "@/services/storage/stored-value";

const sosSchema = z.object({
  contacts: z.array(sosContactSchema),
  /** Null for the number of the phone's region. */
  emergencyNumber: z.string().nullable(),
});
type SosSetup = z.infer<typeof sosSchema>;

const stored = storedValue("sos", sosSchema);
const inTurn = createQueue();

export const useSosStore = create<SosSetup>(() => ({ contacts: [], emergencyNumber: null }));

export async function loadSosSetup(): Promise<void> {
  useSosStore.setState((await stored.load()) ?? {});
}

/** Rejects, changing nothing, when the change can't be stored. */
function change(edit: (setup: SosSetup) => Partial<SosSetup>): Promise<void> {
  return inTurn(async () => {
    const changed = { ...useSosStore.getState(), ...edit(useSosStore.getState()) };
    await stored.save(changed);
    useSosStore.setState(changed);
  });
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
