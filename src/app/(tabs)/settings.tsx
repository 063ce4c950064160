import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DrawerButton } from "@/components/navigation/side-drawer";
import { ChoiceCard } from "@/components/settings/choice-card";
import { OffTrackCard } from "@/components/settings/off-track-card";
import { Screen } from "@/components/ui/screen";
import { LANGUAGE_NAMES } from "@/constants/settings";
import { useUnits } from "@/hooks/use-units";
import { TAB_BAR } from "@/theme/metrics";
import { LANGUAGES } from "@/types/settings";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Screen title={t("settings.title")} action={<DrawerButton />}>
      <ChoiceCard
        setting="language"
        icon="language-outline"
        title={t("settings.language")}
        choices={LANGUAGES}
        labelOf={(language) => LANGUAGE_NAMES[language]}
      />
      <ChoiceCard
        setting="night"
        icon="moon-outline"
        title={t("settings.night.title")}
        hint={t("settings.night.hint")}
        choices={["auto", "on", "off"]}
        labelOf={(night) => t(`settings.night.${night}`)}
      />
      <ChoiceCard
        setting="units"
        icon="speedometer-outline"
        title={t("settings.units.title")}
        choices={["metric", "imperial"]}
        labelOf={(choice) => t(`settings.units.${choice}`)}
      />
      <ChoiceCard
        setting="alertMode"
        icon="volume-high-outline"
        title={t("settings.alertMode.title")}
        hint={t("settings.alertMode.hint")}
        choices={["voice", "sound"]}
        labelOf={(mode) => t(`settings.alertMode.${mode}`)}
      />
      {/* A number typed as metres must not be saved as feet. */}
      <OffTrackCard key={units} />
      <View style={{ height: TAB_BAR.height }} />
    </Screen>
  );
}
