import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";

import { GroupButton } from "@/components/group/group-button";
import { LayersButton } from "@/components/map/layers-sheet";
import { SosButton } from "@/components/sos/sos-button";

/** A map button and the gap after it. */
const PITCH_DP = 64;

/** Under SOS, most needed first. */
const GIVING_WAY: ComponentType[] = [LayersButton, GroupButton];

/** The column at the top right of the map. SOS is always there, and the rest as far as they fit in `heightDp`. */
export function SideButtons({ heightDp }: { heightDp: number }): ReactElement {
  const room = Math.max(0, Math.floor(heightDp / PITCH_DP) - 1);
  return (
    <View pointerEvents="box-none" className="gap-2 self-end">
      <SosButton />
      {GIVING_WAY.slice(0, room).map((SideButton, place) => (
        <SideButton key={place} />
      ))}
    </View>
  );
}
