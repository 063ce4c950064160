import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { MOST_CONTACTS, type SosContact } from "@/lib/sos/contact";
import { newId } from "@/services/new-id";
import { useSosStore } from "@/store/sos-store";

import { ContactSheet } from "./contact-sheet";
import { EmergencyCall } from "./emergency-call";
import { PositionCard } from "./position-card";
import { useSosPosition } from "./use-sos-position";

function LivePosition(): ReactElement | null {
  const position = useSosPosition();
  return position && <PositionCard {...position} />;
}

function ContactRow({ name, phone, onEdit }: SosContact & { onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("sos.contacts.editNamed", { name })}
      onPress={onEdit}
      className="flex-row items-center gap-3 rounded-2xl border border-hairline bg-surface px-4 py-3 active:opacity-70"
    >
      <Icon name="person-circle-outline" size={36} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" tone="muted">
          {writePhoneNumber(phone)}
        </AppText>
      </View>
      <Icon name="pencil" size={18} />
    </Pressable>
  );
}

/** `emergency` is a rider who pressed SOS with no contacts: help comes first, and the list second. */
export function ContactsScreen({ emergency }: { emergency: boolean }): ReactElement {
  const { t } = useTranslation();
  const contacts = useSosStore((sos) => sos.contacts);
  const [edited, setEdited] = useState<SosContact | null>(null);
  const sendable = emergency && contacts.length > 0;

  const footer = (
    <>
      {sendable && <Button large icon="chatbubble" label={t("sos.send")} onPress={() => router.replace("/sos")} />}
      {contacts.length < MOST_CONTACTS ? (
        <Button
          large
          kind={sendable ? "plain" : "gold"}
          icon="person-add"
          label={t("sos.contacts.add")}
          onPress={() => setEdited({ id: newId(), name: "", phone: "" })}
        />
      ) : (
        <Note kind="warning" text={t("sos.contacts.full", { most: MOST_CONTACTS })} />
      )}
    </>
  );

  return (
    <Screen back title={t("sos.contacts.title")} footer={footer}>
      {emergency && <EmergencyCall />}
      {emergency && <LivePosition />}
      {contacts.length > 0 ? (
        <View className="gap-2">
          <AppText variant="small" tone="muted">
            {t("sos.contacts.about")}
          </AppText>
          {contacts.map((contact) => (
            <ContactRow key={contact.id} {...contact} onEdit={() => setEdited(contact)} />
          ))}
        </View>
      ) : emergency ? (
        <Note kind="warning" text={t("sos.contacts.needed")} />
      ) : (
        <EmptyState icon="people-outline" title={t("sos.contacts.emptyTitle")} body={t("sos.contacts.emptyBody")} />
      )}
      {edited && <ContactSheet contact={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
