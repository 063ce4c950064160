import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AccountScreen } from "@/components/account/account-screen";

export default function AccountRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <AccountScreen forGroup={next === "group"} />;
}
