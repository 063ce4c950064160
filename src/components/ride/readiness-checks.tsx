import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import { openVoiceSettings } from "@/services/audio/voices";
import { askForBatteryExemption } from "@/services/battery";
import { askForBackgroundLocation, openAppSettings, turnOnLocationServices } from "@/services/location/access";
import type { Readiness } from "@/store/readiness-store";

type Remedy = () => Promise<unknown>;

/** Runs a remedy, and then reads everything again. */
export type Mend = (remedy: Remedy) => void;

interface Check {
  name: "services" | "precise" | "background" | "battery" | "voice";
  passed: boolean;
  remedy: Remedy;
}

/** The checks that apply here, failed ones first. `hasVoice` is null when it is unknown or not needed. */
export function checksFor(readiness: Readiness, hasVoice: boolean | null): Check[] {
  const { servicesOn, precise, level, canAskAgain, batteryRestricted } = readiness;
  const checks: Check[] = [
    { name: "services", passed: servicesOn, remedy: turnOnLocationServices },
    { name: "precise", passed: precise, remedy: openAppSettings },
  ];
  if (Platform.OS !== "web") {
    const remedy = canAskAgain ? askForBackgroundLocation : openAppSettings;
    checks.push({ name: "background", passed: level === "always", remedy });
  }
  if (Platform.OS === "android")
    checks.push({ name: "battery", passed: !batteryRestricted, remedy: askForBatteryExemption });
  if (hasVoice !== null) checks.push({ name: "voice", passed: hasVoice, remedy: openVoiceSettings });
  return checks.sort((a, b) => Number(a.passed) - Number(b.passed));
}

export function ReadinessChecks({ checks, mend }: { checks: Check[]; mend: Mend }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <FrostedCard>
      {checks.map(({ name, passed, remedy }) => (
        <View key={name} className="flex-row gap-3">
          <Icon name={passed ? "checkmark-circle" : "alert-circle"} color={passed ? palette.accent : palette.danger} />
          <View className="flex-1 gap-1">
            <AppText variant="strong">{t(`ride.ready.${name}.${passed ? "passed" : "failed"}`)}</AppText>
            {!passed && (
              <AppText variant="small" tone="muted">
                {t(`ride.ready.${name}.effect`)}
              </AppText>
            )}
            {!passed && Platform.OS !== "web" && (
              <Button
                kind="plain"
                className="self-start"
                label={t(`ride.ready.${name}.remedy`)}
                onPress={() => mend(remedy)}
              />
            )}
          </View>
        </View>
      ))}
      {Platform.OS === "web" && (
        <View className="flex-row gap-3">
          <Icon name="information-circle" color={palette.muted} />
          <AppText variant="small" tone="muted" className="flex-1">
            {t("ride.ready.browser")}
          </AppText>
        </View>
      )}
    </FrostedCard>
  );
}
