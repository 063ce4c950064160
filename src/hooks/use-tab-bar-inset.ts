import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR } from "@/theme/metrics";

/** From the bottom of the screen to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return useSafeAreaInsets().bottom + TAB_BAR.margin + TAB_BAR.height;
}
