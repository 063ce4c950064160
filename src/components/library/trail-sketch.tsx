import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SKETCH_SIDE, sketchPath } from "@/lib/sketch/sketch-path";
import { FIXED_COLORS } from "@/theme/palette";
import type { Trail } from "@/types/library";

const LINE_WIDTH = 2.5;
const MARGIN = SKETCH_SIDE / 5;
const FRAME = SKETCH_SIDE + 2 * MARGIN;

export function TrailSketch({ trail, size }: { trail: Trail; size: number }): ReactElement {
  return (
    <View aria-hidden className="rounded-xl border border-gold/20 bg-on-gold">
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${FRAME} ${FRAME}`}>
        <Path
          d={sketchPath(trail.sketch)}
          fill="none"
          stroke={FIXED_COLORS.gold}
          strokeWidth={(LINE_WIDTH * FRAME) / size}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
