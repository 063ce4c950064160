import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PillChoice } from "@/components/ui/pill-choice";
import { attempt } from "@/hooks/attempt";
import { changeSettings, useSettingsStore } from "@/store/settings-store";
import type { Preferences } from "@/types/settings";

import { SettingCard } from "./setting-card";

interface ChoiceCardProps<Name extends keyof Preferences> extends ComponentProps<typeof SettingCard> {
  setting: Name;
  choices: readonly Preferences[Name][];
  labelOf(choice: Preferences[Name]): string;
}

export function ChoiceCard<Name extends keyof Preferences>({
  setting,
  choices,
  labelOf,
  ...card
}: ChoiceCardProps<Name>): ReactElement {
  const { t } = useTranslation();
  const chosen = useSettingsStore((settings) => settings[setting]);
  return (
    <SettingCard {...card}>
      <PillChoice
        label={card.title}
        options={choices.map((value) => ({ value, label: labelOf(value) }))}
        value={chosen}
        onChange={(choice) => attempt(changeSettings({ [setting]: choice }), t("common.saveFailed"))}
      />
    </SettingCard>
  );
}
