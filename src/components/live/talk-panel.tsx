import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SettingCard } from "@/components/settings/setting-card";
import { AppText } from "@/components/ui/app-text";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { MAX_CLIP_SEC } from "@/lib/api/group";
import { setMuted, useLiveStore } from "@/store/live-store";

import { TalkButton } from "./talk-button";
import { useTalkStatus } from "./use-talk-status";

/** For a screen's footer. The status is above the button, so it never moves the button from under a thumb. */
export function TalkPanel(): ReactElement {
  const status = useTalkStatus();
  return (
    <>
      {status && (
        <AppText variant="strong" className="text-center">
          {status}
        </AppText>
      )}
      <TalkButton look="panel" />
    </>
  );
}

export function ChannelCard(): ReactElement {
  const { t } = useTranslation();
  const muted = useLiveStore((live) => live.muted);
  return (
    <SettingCard
      icon="radio-outline"
      title={t("live.talk.title")}
      hint={t("live.talk.quiet", { seconds: MAX_CLIP_SEC })}
    >
      <ToggleRow
        label={t("live.talk.mute")}
        hint={t("live.talk.muteHint")}
        value={muted}
        onChange={(on) => void attempt(setMuted(on), t("common.saveFailed"))}
      />
    </SettingCard>
  );
}
