import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useCountdown } from "@/hooks/use-countdown";
import { MAX_CLIP_SEC } from "@/lib/api/group";
import { useGroupStore } from "@/store/group-store";
import { useLiveStore } from "@/store/live-store";
import { FIXED_COLORS } from "@/theme/palette";

import { useHoldToTalk } from "./use-hold-to-talk";

const LOOKS = {
  map: { box: "h-14 w-20 min-w-14 shrink rounded-full", content: "", variant: "caption" },
  panel: { box: "min-h-16 rounded-2xl px-3 py-1", content: "flex-row gap-2", variant: "strong" },
} as const;

function SecondsLeft(): number {
  return useCountdown(MAX_CLIP_SEC);
}

export function TalkButton({ look }: { look: keyof typeof LOOKS }): ReactElement {
  const { t } = useTranslation();
  const hold = useHoldToTalk();
  const listening = useLiveStore((live) => live.microphone === "listening");
  const mutedOnMap = useLiveStore((live) => live.muted) && look === "map";
  const { box, content, variant } = LOOKS[look];
  const idleText = look === "panel" ? "hold" : mutedOnMap ? "muted" : "short";
  return (
    <Pressable
      {...hold}
      className={`select-none items-center justify-center border-2 ${box} ${listening ? "border-on-gold bg-gold" : "border-gold bg-chip active:opacity-70"}`}
    >
      {/* A browser loses the end of a touch that began on something since redrawn. */}
      <View pointerEvents="none" className={`max-w-full items-center ${content}`}>
        <Icon
          name={listening ? "mic" : mutedOnMap ? "volume-mute" : "radio"}
          size={24}
          color={listening ? FIXED_COLORS.onGold : FIXED_COLORS.onDark}
        />
        <AppText
          variant={variant}
          tone={listening ? "onGold" : "onDark"}
          allowFontScaling={look === "panel"}
          className="shrink text-center"
        >
          {listening ? <SecondsLeft /> : t(`live.talk.${idleText}`)}
        </AppText>
      </View>
    </Pressable>
  );
}

export function MapTalkButton(): ReactElement | null {
  const inGroup = useGroupStore(({ group }) => group !== null);
  return inGroup ? <TalkButton look="map" /> : null;
}
