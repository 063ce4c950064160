import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactsScreen } from "@/components/sos/contacts-screen";

export default function SosContactsRoute(): ReactElement {
  const { emergency } = useLocalSearchParams<{ emergency?: string }>();
  return <ContactsScreen emergency={emergency !== undefined} />;
}
