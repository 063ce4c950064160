import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { SosScreen } from "@/components/sos/sos-screen";
import { useSosStore } from "@/store/sos-store";

export default function SosRoute(): ReactElement {
  const hasContacts = useSosStore(({ contacts }) => contacts.length > 0);
  return hasContacts ? <SosScreen /> : <Redirect href="/sos-contacts?emergency=1" />;
}
