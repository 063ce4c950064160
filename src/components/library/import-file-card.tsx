import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/note";
import { ToggleRow } from "@/components/ui/toggle-row";
import { usePalette } from "@/hooks/use-palette";
import { useUnits } from "@/hooks/use-units";
import { STOPPING_RADIUS_M } from "@/lib/gpx/stopping";
import { writeQuantity } from "@/lib/units/format";
import { limitSpeed, shortLength } from "@/lib/units/quantity";
import { TRAIL_PACE_KMH } from "@/lib/waypoint/radius-time";
import { type ImportPreview, setWiden } from "@/store/import-store";

const COUNTS = ["tracks", "routes", "points", "waypoints"] as const;

export function ImportFileCard({ file }: { file: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const units = useUnits();
  // A line may break between counts, but not between a number and its noun.
  const counts = COUNTS.filter((name) => file[name] > 0).map((name) =>
    t(`library.count.${name}`, { count: file[name] }).replace(" ", "\u00a0"),
  );
  return (
    <FrostedCard>
      <View className="flex-row items-center gap-3">
        <View
          className={`h-10 w-10 items-center justify-center rounded-xl ${file.error ? "bg-selected" : "bg-gold/25"}`}
        >
          <Icon
            name={file.error ? "document-outline" : "document-text"}
            size={22}
            color={file.error ? palette.muted : palette.accent}
          />
        </View>
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {file.fileName}
          </AppText>
          {counts.length > 0 && (
            <AppText variant="small" tone="muted">
              {counts.join(" · ")}
            </AppText>
          )}
        </View>
      </View>
      {file.error !== null && <Note kind="error" text={file.error} />}
      {file.warnings.map((warning) => (
        <Note key={warning} kind="warning" text={warning} />
      ))}
      {file.narrowHazards > 0 && (
        <View className="border-t border-hairline pt-3">
          <ToggleRow
            label={t("library.review.widen", { radius: writeQuantity(shortLength(STOPPING_RADIUS_M, units)) })}
            hint={t("library.review.narrow", {
              count: file.narrowHazards,
              speed: writeQuantity(limitSpeed(TRAIL_PACE_KMH, units)),
            })}
            value={file.widen}
            onChange={(on) => setWiden(file.key, on)}
          />
        </View>
      )}
    </FrostedCard>
  );
}
