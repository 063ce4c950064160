import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
