import { useTranslation } from "react-i18next";

import { nameOfMember, useLiveStore } from "@/store/live-store";

/** What is happening on the voice channel, in words. Null while it is quiet. */
export function useTalkStatus(): string | null {
  const { t } = useTranslation();
  return useLiveStore((live) => {
    if (live.microphone === "listening") return t("live.talk.release");
    if (live.talkerId) return t("live.talk.talking", { name: nameOfMember(live, live.talkerId) });
    return live.clipsSending > 0 ? t("live.talk.sending") : null;
  });
}
