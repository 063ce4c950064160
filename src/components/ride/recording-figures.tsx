import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useUnits } from "@/hooks/use-units";
import { writeClock, writeNumber, writeParts } from "@/lib/units/format";
import { shortLength, travelLength, travelSpeed } from "@/lib/units/quantity";
import type { RecordingFigures } from "@/types/ride";
import type { Units } from "@/types/settings";

import { Figure, UNKNOWN_FIGURE } from "./figure";

const FIGURES = {
  distance: ({ distanceM }, units) => writeParts(travelLength(distanceM, units)),
  speed: ({ speedMps }, units) => writeParts(travelSpeed(speedMps, units)),
  maxSpeed: ({ maxSpeedMps }, units) => writeParts(travelSpeed(maxSpeedMps, units)),
  elapsed: ({ elapsedSec }) => ({ value: writeClock(elapsedSec) }),
  moving: ({ movingSec }) => ({ value: writeClock(movingSec) }),
  altitude: ({ altM }, units) => (altM === null ? UNKNOWN_FIGURE : writeParts(shortLength(altM, units))),
  ascent: ({ ascentM }, units) => writeParts(shortLength(ascentM, units)),
  segments: ({ segments }) => ({ value: writeNumber(segments) }),
} satisfies Record<string, (figures: RecordingFigures, units: Units) => { value: string; unit?: string }>;

interface RecordingFigureRowProps {
  names: (keyof typeof FIGURES)[];
  figures: RecordingFigures;
}

/** A row of the recording's figures, evenly spaced. */
export function RecordingFigureRow({ names, figures }: RecordingFigureRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <View className="shrink grow flex-row gap-1">
      {names.map((name) => (
        <Figure key={name} className="flex-1" label={t(`ride.figures.${name}`)} {...FIGURES[name](figures, units)} />
      ))}
    </View>
  );
}
