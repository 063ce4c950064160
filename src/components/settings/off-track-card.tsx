import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { attempt } from "@/hooks/attempt";
import { useUnits } from "@/hooks/use-units";
import { offTrackMeasure } from "@/lib/waypoint/measure";
import { changeSettings, useSettingsStore } from "@/store/settings-store";

import { SettingCard } from "./setting-card";

/** Saved by its button, so that a half-typed number never reaches a running ride. */
export function OffTrackCard(): ReactElement {
  const { t } = useTranslation();
  const { unit, write, read, advice } = offTrackMeasure(useUnits());
  const storedM = useSettingsStore((settings) => settings.offTrackM);
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);

  const save = async (): Promise<void> => {
    if (typed === null) return;
    const offTrackM = read(typed, storedM);
    setRefused(offTrackM === null);
    if (offTrackM === null || !(await attempt(changeSettings({ offTrackM }), t("common.saveFailed")))) return;
    setTyped(null);
    Keyboard.dismiss();
  };

  return (
    <SettingCard icon="git-branch-outline" title={t("settings.offTrack.title")} hint={t("settings.offTrack.hint")}>
      <TextField
        label={t("settings.offTrack.label")}
        unit={t(`units.short.${unit}`)}
        inputMode="decimal"
        selectTextOnFocus
        value={typed ?? write(storedM)}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={refused ? advice : undefined}
      />
      {typed !== null && <Button label={t("common.save")} onPress={save} />}
    </SettingCard>
  );
}
