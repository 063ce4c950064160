import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { usePositionFeed } from "@/hooks/use-position-feed";
import { readSosPosition, type SosPosition } from "@/tasks/sos";

/** Read every second, so that an old position's age stays true. Null until the first reading. */
export function useSosPosition(): SosPosition | null {
  const [position, setPosition] = useState<SosPosition | null>(null);
  usePositionFeed();
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void readSosPosition().then(setPosition);
      read();
      const ticker = setInterval(read, 1000);
      return () => clearInterval(ticker);
    }, []),
  );
  return position;
}
