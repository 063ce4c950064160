import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { Note } from "@/components/ui/note";
import { PillChoice } from "@/components/ui/pill-choice";
import { TextField } from "@/components/ui/text-field";
import { useUnits } from "@/hooks/use-units";
import { STOPPING_RADIUS_M, tooSmallToStop } from "@/lib/gpx/stopping";
import { writeQuantity } from "@/lib/units/format";
import { shortLength } from "@/lib/units/quantity";
import { radiusMeasure } from "@/lib/waypoint/measure";
import { writeRadiusTime } from "@/lib/waypoint/radius-time";
import type { Waypoint } from "@/types/library";

const PRESETS = { metric: [100, 200, 300, 500], imperial: [300, 650, 1000, 1500] };

interface RadiusFieldProps {
  /** As typed, in the rider's units. */
  value: string;
  onChange(text: string): void;
  /** Those that would get this radius. */
  waypoints: readonly Waypoint[];
  /** Shown while the field holds no radius. */
  emptyHint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function RadiusField({ value, onChange, waypoints, emptyHint, error, ref }: RadiusFieldProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { unit, read } = radiusMeasure(units);
  const alertRadiusM = read(value);
  const tooSmall = alertRadiusM !== null && waypoints.some((waypoint) => tooSmallToStop({ ...waypoint, alertRadiusM }));
  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label={t("waypoints.radius.label")}
        unit={t(`units.short.${unit}`)}
        inputMode="decimal"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        hint={alertRadiusM === null ? emptyHint : writeRadiusTime(alertRadiusM, units)}
        error={error}
      />
      {tooSmall && (
        <Note
          kind="warning"
          text={t("waypoints.radius.tooSmall", { radius: writeQuantity(shortLength(STOPPING_RADIUS_M, units)) })}
        />
      )}
      <PillChoice
        label={t("waypoints.radius.presets")}
        options={PRESETS[units].map((preset) => ({
          value: String(preset),
          label: writeQuantity({ value: preset, unit, decimals: 0 }),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
