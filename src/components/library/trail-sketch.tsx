import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTrailSketch } from "@/hooks/use-trail-sketch";
import { FIXED_COLORS } from "@/theme/palette";
import type { Trail } from "@/types/library";

const LINE_WIDTH = 2.5;
const FRAME = 140;

export function TrailSketch({ trail, size }: { trail: Trail; size: number }): ReactElement {
  const path = useTrailSketch(trail);
  return (
    <View aria-hidden className="rounded-xl border border-gold/20 bg-on-gold">
      <Svg width={size} height={size} viewBox={`-20 -20 ${FRAME} ${FRAME}`}>
        {path !== null && (
          <Path
            d={path}
            fill="none"
            stroke={FIXED_COLORS.gold}
            strokeWidth={(LINE_WIDTH * FRAME) / size}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
