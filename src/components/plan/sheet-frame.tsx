import BottomSheet from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/use-palette";
import { endPlanning, setSheetHeight } from "@/store/plan-store";
import { FLOATING_SHADOW } from "@/theme/metrics";

/** Pulled down, the sheet keeps its heading, the profiles and the figures. */
const HEIGHTS_DP = [180, 404];
const MOST_OF_SCREEN = 0.64;
const WIDEST_DP = 576;

function closeOnBack(): (() => void) | undefined {
  if (Platform.OS !== "android") return undefined;
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    endPlanning();
    return true;
  });
  return () => listener.remove();
}

/** Not modal: the map, SOS and hazard cards stay in reach above it. */
export function SheetFrame({ children }: PropsWithChildren): ReactElement {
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
  useEffect(() => closeOnBack(), []);

  return (
    <BottomSheet
      index={1}
      snapPoints={heights}
      enableDynamicSizing={false}
      onChange={(reached) => setIndex(Math.max(0, reached))}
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
      {children}
    </BottomSheet>
  );
}
