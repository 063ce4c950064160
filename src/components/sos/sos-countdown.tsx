import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useCountdown } from "@/hooks/use-countdown";
import { useSosStore } from "@/store/sos-store";

const COUNTDOWN_SEC = 5;

export function SosCountdown({ onEnd, onCancel }: { onEnd(): void; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const names = useSosStore(({ contacts }) => contacts.map(({ name }) => name).join(", "));
  const leftSec = useCountdown(COUNTDOWN_SEC);
  useEffect(() => {
    if (leftSec === 0) onEnd();
  }, [leftSec, onEnd]);

  return (
    <>
      <View className="flex-row items-center gap-4 pb-1">
        <View className="h-20 w-20 items-center justify-center rounded-full border-4 border-danger">
          <AppText
            role="timer"
            aria-live="assertive"
            variant="figure"
            tone="danger"
            allowFontScaling={false}
            style={{ fontSize: 44, lineHeight: 52 }}
          >
            {leftSec}
          </AppText>
        </View>
        <AppText variant="strong" numberOfLines={4} className="flex-1">
          {t("sos.countdown", { names })}
        </AppText>
      </View>
      <Button large kind="plain" icon="close" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}
