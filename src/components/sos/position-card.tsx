import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { attempt } from "@/hooks/attempt";
import { useUnits } from "@/hooks/use-units";
import { writeDegrees } from "@/lib/sos/message";
import { staleAge } from "@/lib/sos/position";
import { writeQuantity } from "@/lib/units/format";
import { shortLength } from "@/lib/units/quantity";
import { askForLocation, readLocationAccess } from "@/services/location/access";
import { refreshFeed } from "@/tasks/ride-control";
import type { SosPosition } from "@/tasks/sos";

/** For a rider whose first use of the app is an SOS. */
function AllowLocationButton({ onUse }: { onUse?(): void }): ReactElement | null {
  const { t } = useTranslation();
  const [unasked, setUnasked] = useState(false);
  useEffect(() => void attempt(readLocationAccess().then(({ level }) => setUnasked(level === "unasked"))), []);
  if (!unasked) return null;
  const allow = async (): Promise<void> => {
    onUse?.();
    setUnasked((await askForLocation()).level === "unasked");
    await refreshFeed();
  };
  return <Button kind="plain" icon="locate" label={t("sos.position.allow")} onPress={() => attempt(allow())} />;
}

export function PositionCard({ fix, now, onUse }: SosPosition & { onUse?(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const age = fix && staleAge(fix, now);
  return (
    <FrostedCard className="gap-1 px-4 py-3">
      {fix ? (
        <>
          <View className="flex-row gap-2">
            <AppText variant="label" tone={age ? "danger" : "muted"} className="flex-1">
              {age
                ? t("sos.position.lastKnown", { age: t(`sos.age.${age.unit}`, { value: age.value }) })
                : t("sos.position.title")}
            </AppText>
            <AppText variant="label" tone="muted">
              ±{writeQuantity(shortLength(fix.accuracyM, units))}
            </AppText>
          </View>
          <AppText selectable variant="figure" maxFontSizeMultiplier={1.3} style={{ fontSize: 36, lineHeight: 40 }}>
            {`${writeDegrees(fix.lat)},\n${writeDegrees(fix.lon)}`}
          </AppText>
        </>
      ) : (
        <Note kind="warning" text={t("sos.position.none")} />
      )}
      {(!fix || age) && <AllowLocationButton onUse={onUse} />}
    </FrostedCard>
  );
}
