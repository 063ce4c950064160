import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OfflineScreen } from "@/components/offline/offline-screen";

export default function OfflineRoute(): ReactElement {
  const { trailId } = useLocalSearchParams<{ trailId?: string }>();
  return <OfflineScreen trailId={trailId} />;
}
