import BottomSheet from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/use-palette";
import { type Pin, useMapStore } from "@/store/map-store";
import { endPlanning, setSheetHeight } from "@/store/plan-store";
import { FLOATING_SHADOW } from "@/theme/metrics";

import { RoutePlanner } from "./route-planner";

/** Pulled down, the sheet keeps its heading, the profiles and the figures. */
const HEIGHTS_DP = [180, 384];
const MOST_OF_SCREEN = 0.62;
const WIDEST_DP = 576;

function closeOnBack(): (() => void) | undefined {
  if (Platform.OS !== "android") return undefined;
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    endPlanning();
    return true;
  });
  return () => listener.remove();
}

function OpenSheet({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const heights = useMemo(
    () => HEIGHTS_DP.map((dp) => Math.round(Math.min(dp + bottom, height * MOST_OF_SCREEN))),
    [height, bottom],
  );
  const [index, setIndex] = useState(1);
  useEffect(() => setSheetHeight(heights[index]), [heights, index]);
  useFocusEffect(closeOnBack);

  return (
    <BottomSheet
      index={1}
      snapPoints={heights}
      enableDynamicSizing={false}
      enablePanDownToClose
      onChange={(reached) => reached >= 0 && setIndex(reached)}
      onClose={endPlanning}
      // As one accessible element, iOS would hide every control inside it.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t("planning.route.title")}
      style={{ marginHorizontal: Math.max(0, width - WIDEST_DP) / 2 }}
      backgroundStyle={[
        FLOATING_SHADOW,
        { backgroundColor: palette.background, borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
      ]}
      handleIndicatorStyle={{ backgroundColor: palette.outline }}
    >
      <RoutePlanner key={`${pin.lat},${pin.lon}`} pin={pin} />
    </BottomSheet>
  );
}

/** Open while there is a pin. It is not modal: the map, SOS and hazard cards stay in reach above it. */
export function RouteSheet(): ReactElement | null {
  const pin = useMapStore((map) => map.pin);
  return pin && <OpenSheet pin={pin} />;
}
