import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { attempt } from "@/hooks/attempt";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

interface TileProps {
  icon: IconName;
  label: string;
  danger?: boolean;
  busy?: boolean;
  onPress(): void;
}

function Tile({ icon, label, danger, busy, onPress }: TileProps): ReactElement {
  const color = usePalette()[danger ? "danger" : "accent"];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => void onPress()}
      className="min-h-14 grow items-center gap-1 rounded-2xl border border-hairline bg-surface p-2 active:opacity-70"
    >
      {busy ? <ActivityIndicator color={color} size={22} /> : <Icon name={icon} size={22} color={color} />}
      <AppText variant="small" tone={danger ? "danger" : "default"} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

interface ItemActionsProps {
  onRename?(): void;
  onExport(): Promise<void>;
  onDelete(): void;
}

export function ItemActions({ onRename, onExport, onDelete }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const [exporting, setExporting] = useState(false);

  async function share(): Promise<void> {
    setExporting(true);
    await attempt(onExport(), t("library.export.failed"));
    setExporting(false);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {onRename && <Tile icon="pencil-outline" label={t("library.rename.action")} onPress={onRename} />}
      <Tile icon="share-outline" label={t("library.export.action")} busy={exporting} onPress={share} />
      <Tile danger icon="trash-outline" label={t("library.delete.action")} onPress={onDelete} />
    </View>
  );
}
