import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RiderAccount } from "@/components/account/rider-account";

export default function AccountRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <RiderAccount forGroup={next === "group"} />;
}
