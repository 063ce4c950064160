import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { confirmDiscard } from "@/hooks/use-leave-guard";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { contactFormSchema, type SosContact } from "@/lib/sos/contact";
import { phoneRegion } from "@/services/phone-region";
import { confirm } from "@/store/dialog-store";
import { deleteSosContact, saveSosContact, useSosStore } from "@/store/sos-store";

/** Edits the contact, or adds it when it is not stored yet. */
export function ContactSheet({ contact, onClose }: { contact: SosContact; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, phone } = contact;
  const isNew = phone === "";
  const others = useSosStore((sos) => sos.contacts).filter((other) => other.id !== id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name, phone: writePhoneNumber(phone) },
    resolver: zodResolver(contactFormSchema(phoneRegion(), others)),
  });
  const { isDirty, isSubmitting } = formState;

  const save = handleSubmit(async (fields) => {
    if (await attempt(saveSosContact({ id, ...fields }), t("common.saveFailed"))) onClose();
  });
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t("sos.contacts.deleteTitle", { name }),
      body: t("sos.contacts.deleteBody"),
      action: t("sos.contacts.delete"),
      destructive: true,
    });
    if (sure && (await attempt(deleteSosContact(id)))) onClose();
  };
  const close = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      title={t(isNew ? "sos.contacts.add" : "sos.contacts.edit")}
      onClose={close}
      footer={<Button large icon="checkmark" label={t("common.save")} busy={isSubmitting} onPress={save} />}
    >
      <FormTextField control={control} name="name" label={t("sos.contacts.name")} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="phone"
        label={t("sos.contacts.phone")}
        hint={t("sos.contacts.phoneHint")}
        inputMode="tel"
      />
      {!isNew && <Button kind="danger" icon="trash-outline" label={t("sos.contacts.remove")} onPress={remove} />}
    </Sheet>
  );
}
