import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { PressableProps } from "react-native";

import { useLiveStore } from "@/store/live-store";
import { startTalking, stopTalking } from "@/tasks/group-talk";

/** A glove on a rough trail wanders this far without letting go. */
const WANDER_DP = 120;
/** A press this soon after a touch is that touch's own. */
const SAME_TOUCH_MS = 500;

function toggleTalking(): void {
  if (useLiveStore.getState().microphone === "idle") void startTalking();
  else stopTalking();
}

/** Makes a Pressable talk while it is held. A screen reader can't hold, so its press starts and its next one sends. */
export function useHoldToTalk(): PressableProps {
  const { t } = useTranslation();
  const idle = useLiveStore((live) => live.microphone === "idle");
  const touchEndsAt = useRef(0);
  // A button that goes away is never told that it was let go.
  useEffect(() => stopTalking, []);
  return {
    role: "button",
    "aria-label": t(idle ? "live.talk.hold" : "live.talk.finish"),
    accessibilityHint: t("live.talk.hint"),
    // Neither a scrolling list nor a browser's long-press menu may take the touch away.
    cancelable: false,
    pressRetentionOffset: WANDER_DP,
    onPressIn() {
      touchEndsAt.current = Infinity;
      void startTalking();
    },
    onPressOut() {
      touchEndsAt.current = Date.now();
      stopTalking();
    },
    // TalkBack and browsers press without a touch. VoiceOver would fake a brief one, were it not for its own event.
    onPress: () => Date.now() - touchEndsAt.current > SAME_TOUCH_MS && toggleTalking(),
    onAccessibilityTap: toggleTalking,
  };
}
