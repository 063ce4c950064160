import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

/** Ride figures are large already, and must fit their row. */
export const FIGURE_SCALE_LIMIT = 1.2;

export const UNKNOWN_FIGURE = { value: "–" };

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  className?: string;
}

/** A number to read at a glance, on a dark ground. */
export function Figure({ label, value, unit, className = "" }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}${unit ? ` ${unit}` : ""}`} className={className}>
      <AppText variant="caption" tone="onDarkMuted" numberOfLines={1} maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
        {label}
      </AppText>
      <AppText
        variant="figure"
        tone="onDark"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}
      >
        {value}
        {unit && (
          <AppText variant="caption" tone="onDarkMuted" maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
            {`\u2009${unit}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}
