import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { MapChip } from "@/components/ui/map-chip";
import { useNetworkStore } from "@/store/network-store";
import { FIXED_COLORS } from "@/theme/palette";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useNetworkStore((network) => network.online)) return null;
  return (
    <MapChip role="status" className="flex-row items-center justify-center gap-1.5 px-3 py-0.5">
      <Icon name="cloud-offline-outline" size={14} color={FIXED_COLORS.onDark} />
      <AppText variant="caption" tone="onDark" className="shrink">
        {t("shell.offline")}
      </AppText>
    </MapChip>
  );
}

/** Stands in for the banner on a ride, where no signal is the usual state and the map needs the room. */
export function OfflineTag(): ReactElement | null {
  const { t } = useTranslation();
  if (useNetworkStore((network) => network.online)) return null;
  return (
    <View
      accessible
      role="status"
      aria-label={t("shell.offline")}
      className="flex-row items-center gap-1 rounded-md bg-gold px-1.5"
    >
      <Icon name="cloud-offline" size={13} color={FIXED_COLORS.onGold} />
      <AppText variant="caption" tone="onGold" maxFontSizeMultiplier={1.2}>
        {t("shell.offlineTag")}
      </AppText>
    </View>
  );
}
