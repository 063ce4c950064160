import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";

import { onVisibilityChange } from "@/services/app-visibility";
import { canText, type TextOutcome } from "@/services/telephony";
import { textSos } from "@/tasks/sos";

type SosPhase = "counting" | "opening" | "unavailable" | TextOutcome;

interface SosText {
  phase: SosPhase;
  send(): void;
  /** Does nothing once the countdown is over. */
  cancel(): void;
}

/** Starts with the countdown, which leaving the screen or the app cancels. */
export function useSosText(): SosText {
  const [phase, setPhase] = useState<SosPhase>("counting");
  const cancel = useCallback(() => setPhase((now) => (now === "counting" ? "cancelled" : now)), []);
  const send = useCallback(() => {
    setPhase("opening");
    void textSos().then(setPhase);
  }, []);

  useEffect(() => void canText().then((able) => able || setPhase("unavailable")), []);
  useEffect(() => onVisibilityChange((onScreen) => onScreen || cancel()), [cancel]);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  return { phase, send, cancel };
}
