import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { translator } from "@/i18n/translator";
import { confirm } from "@/store/dialog-store";

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: translator.t("common.unsaved.title"),
    body: translator.t("common.unsaved.body"),
    action: translator.t("common.unsaved.discard"),
    refusal: translator.t("common.unsaved.keep"),
    destructive: true,
  });
}

/** Asks before a screen with changes closes, by button or gesture. Returns the call that lets it go once they are saved. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
