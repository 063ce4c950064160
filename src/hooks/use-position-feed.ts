import { useFocusEffect } from "expo-router";

import { setMapWatched } from "@/tasks/ride-control";

import { attempt } from "./attempt";

// Counted, as the next screen can gain focus before the last one loses it.
let screens = 0;

function watch(): () => void {
  void attempt(setMapWatched(++screens > 0));
  return () => void attempt(setMapWatched(--screens > 0));
}

/** Keeps fixes coming while this screen is focused, with or without a ride. */
export function usePositionFeed(): void {
  useFocusEffect(watch);
}
