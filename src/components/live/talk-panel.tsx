import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { MAX_CLIP_SEC } from "@/lib/api/group";
import { setMuted, useLiveStore } from "@/store/live-store";

import { TalkButton } from "./talk-button";
import { useTalkStatus } from "./use-talk-status";

export function TalkPanel(): ReactElement {
  const { t } = useTranslation();
  const status = useTalkStatus();
  const muted = useLiveStore((live) => live.muted);
  return (
    <View className="gap-3">
      <TalkButton look="panel" />
      <View className="min-h-10 justify-center">
        <AppText variant={status ? "strong" : "small"} tone={status ? "default" : "muted"} className="text-center">
          {status ?? t("live.talk.quiet", { seconds: MAX_CLIP_SEC })}
        </AppText>
      </View>
      <ToggleRow
        label={t("live.talk.mute")}
        hint={t("live.talk.muteHint")}
        value={muted}
        onChange={(on) => void attempt(setMuted(on), t("common.saveFailed"))}
      />
    </View>
  );
}
