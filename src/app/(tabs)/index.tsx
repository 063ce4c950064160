import type { ReactElement } from "react";
import { View } from "react-native";

import { RideMap } from "@/components/map/ride-map";
import { RouteSheet } from "@/components/plan/route-sheet";
import { ReadinessSheet } from "@/components/ride/readiness-sheet";
import { RideOverlay } from "@/components/ride/ride-overlay";
import { usePositionFeed } from "@/hooks/use-position-feed";

export default function MapHome(): ReactElement {
  usePositionFeed();
  return (
    <View className="flex-1 bg-surface">
      <RideMap />
      <RideOverlay />
      <RouteSheet />
      <ReadinessSheet />
    </View>
  );
}
