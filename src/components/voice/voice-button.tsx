import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { attempt } from "@/hooks/attempt";
import { useCountdown } from "@/hooks/use-countdown";
import { useVoiceStore } from "@/store/voice-store";
import { finishVoiceNote, markByVoice, VOICE_NOTE_SEC } from "@/tasks/voice-waypoint";
import { FIXED_COLORS } from "@/theme/palette";

function ListeningButton(): ReactElement {
  const { t } = useTranslation();
  const leftSec = useCountdown(VOICE_NOTE_SEC);
  return (
    <Pressable
      role="button"
      aria-label={t("voice.finish")}
      onPress={finishVoiceNote}
      className="h-14 w-14 items-center justify-center rounded-full border-2 border-on-gold bg-gold active:opacity-70"
    >
      <Icon name="stop" size={20} color={FIXED_COLORS.onGold} />
      <AppText variant="strong" tone="onGold" allowFontScaling={false}>
        {leftSec}
      </AppText>
    </Pressable>
  );
}

export function VoiceButton(): ReactElement {
  const { t } = useTranslation();
  const status = useVoiceStore((voice) => voice.status);
  if (status === "listening") return <ListeningButton />;
  return (
    <RoundButton
      look="map"
      icon="mic"
      active={status === "busy"}
      label={t("voice.start")}
      onPress={() => attempt(markByVoice(), t("common.saveFailed"))}
    />
  );
}
