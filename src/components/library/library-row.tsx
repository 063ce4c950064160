import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { attempt } from "@/hooks/attempt";
import { usePalette } from "@/hooks/use-palette";

interface LibraryRowProps extends PropsWithChildren {
  name: string;
  picture: ReactNode;
  onOpen(): void;
  /** For an item whose actions are not behind `onOpen`. */
  onMore?(): void;
  visible: boolean;
  setVisible(visible: boolean): Promise<void>;
}

/** A plain surface, as glass on every row of a long list would cost frames. */
export function LibraryRow({
  name,
  picture,
  onOpen,
  onMore,
  visible,
  setVisible,
  children,
}: LibraryRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="mb-2 flex-row rounded-2xl border border-hairline bg-surface">
      <Pressable
        role="button"
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70"
      >
        {picture}
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          {children}
        </View>
      </Pressable>
      {onMore && (
        <Pressable
          role="button"
          aria-label={t("library.more", { name })}
          onPress={onMore}
          className="w-11 items-center justify-center active:opacity-70"
        >
          <Icon name="ellipsis-horizontal" color={palette.muted} />
        </Pressable>
      )}
      <Pressable
        role="switch"
        aria-label={t("library.visible", { name })}
        aria-checked={visible}
        onPress={() => attempt(setVisible(!visible), t("common.saveFailed"))}
        className="w-14 items-center justify-center active:opacity-70"
      >
        <Icon name={visible ? "eye" : "eye-off-outline"} color={visible ? palette.accent : palette.muted} />
      </Pressable>
    </View>
  );
}
