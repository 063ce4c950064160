import { z } from "zod";

import { translator } from "@/i18n/translator";
import { toE164 } from "@/lib/phone/phone-number";

export const MOST_CONTACTS = 5;

export const sosContactSchema = z.object({ id: z.string(), name: z.string(), phone: z.e164() });
export type SosContact = z.infer<typeof sosContactSchema>;
export type ContactFields = Omit<SosContact, "id">;

/** Checks what was typed, and gives the number in E.164. */
export function contactFormSchema(
  region: string | null,
  others: SosContact[],
): z.ZodType<ContactFields, ContactFields> {
  return z.object({
    name: z.string().trim().min(1, translator.t("sos.contacts.nameMissing")),
    phone: z
      .string()
      .transform((typed) => toE164(typed, region))
      .pipe(z.e164(translator.t("sos.contacts.phoneInvalid")))
      .refine((phone) => others.every((other) => other.phone !== phone), translator.t("sos.contacts.phoneTaken")),
  });
}
