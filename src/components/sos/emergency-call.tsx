import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { attempt } from "@/hooks/attempt";
import { confirmDiscard } from "@/hooks/use-leave-guard";
import { emergencyNumberOf, toDialled } from "@/lib/sos/emergency-number";
import { phoneRegion } from "@/services/phone-region";
import { dial } from "@/services/telephony";
import { setEmergencyNumber, useSosStore } from "@/store/sos-store";
import { FIXED_COLORS } from "@/theme/palette";

function NumberSheet({ regional, onClose }: { regional: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const stored = useSosStore((sos) => sos.emergencyNumber) ?? "";
  const [typed, setTyped] = useState(stored);
  const [refused, setRefused] = useState<string | null>(null);

  const save = async (): Promise<void> => {
    const number = toDialled(typed);
    if (number === null && typed.trim() !== "") return setRefused(typed);
    if (await attempt(setEmergencyNumber(number), t("common.saveFailed"))) onClose();
  };
  const close = async (): Promise<void> => {
    if (typed === stored || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      title={t("sos.number.change")}
      onClose={close}
      footer={<Button large icon="checkmark" label={t("common.save")} onPress={save} />}
    >
      <TextField
        label={t("sos.number.label")}
        inputMode="tel"
        placeholder={regional}
        value={typed}
        onChangeText={setTyped}
        hint={t("sos.number.hint", { number: regional })}
        error={typed === refused ? t("sos.number.invalid") : undefined}
      />
    </Sheet>
  );
}

/** `onUse` runs when the rider turns to calling, which a text message must not interrupt. */
export function EmergencyCall({ onUse }: { onUse?(): void }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const regional = emergencyNumberOf(phoneRegion());
  const number = useSosStore((sos) => sos.emergencyNumber) ?? regional;

  const call = (): void => {
    onUse?.();
    void attempt(dial(number), t("sos.callFailed", { number }));
  };
  const edit = (): void => {
    onUse?.();
    setEditing(true);
  };

  return (
    <View className="gap-2">
      <AppText variant="label">{t("sos.reminder")}</AppText>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={t("sos.call", { number })}
          onPress={call}
          className="min-h-14 flex-1 flex-row items-center justify-center gap-2 rounded-2xl bg-red-700 px-4 active:opacity-70"
        >
          <Icon name="call" color={FIXED_COLORS.onDark} />
          <AppText variant="heading" tone="onDark" className="shrink">
            {t("sos.call", { number })}
          </AppText>
        </Pressable>
        <RoundButton icon="pencil" label={t("sos.number.change")} onPress={edit} />
      </View>
      {editing && <NumberSheet regional={regional} onClose={() => setEditing(false)} />}
    </View>
  );
}
