import { useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RideMap } from "@/components/map/ride-map";
import { ReadinessSheet } from "@/components/ride/readiness-sheet";
import { RideOverlay } from "@/components/ride/ride-overlay";
import { attempt } from "@/hooks/attempt";
import { setMapWatched } from "@/tasks/ride-control";

function watchMap(): () => void {
  void attempt(setMapWatched(true));
  return () => void attempt(setMapWatched(false));
}

export default function MapHome(): ReactElement {
  useFocusEffect(watchMap);
  return (
    <View className="flex-1 bg-surface">
      <RideMap />
      <RideOverlay />
      <ReadinessSheet />
    </View>
  );
}
