import type { Href } from "expo-router";
import type { ParseKeys } from "i18next";

import type { IconName } from "@/types/icon";

interface DrawerLink {
  href: Href;
  icon: IconName;
  title: ParseKeys;
}

export const DRAWER_LINKS = [
  { href: "/offline", icon: "cloud-download-outline", title: "offline.title" },
  { href: "/vehicle", icon: "car-outline", title: "planning.vehicle.title" },
  { href: "/sos-contacts", icon: "medkit-outline", title: "sos.contacts.title" },
  { href: "/account", icon: "person-circle-outline", title: "account.title" },
] as const satisfies DrawerLink[];
