import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { ModalLayer } from "./modal-layer";
import { OverlayHost } from "./overlay-host";
import { RiseIn } from "./rise-in";
import { RoundButton } from "./round-button";

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays in view under the content, which scrolls. */
  footer?: ReactNode;
}

export function Sheet({ visible, title, subtitle, onClose, footer, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <ModalLayer label={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: "flex-end", paddingTop: top + 24 }}
      >
        <RiseIn>
          <View
            className="w-full max-w-2xl shrink self-center rounded-t-3xl border border-b-0 border-hairline bg-background"
            style={{ paddingBottom: Math.max(bottom, 16) }}
          >
            <View className="flex-row items-center gap-3 p-4">
              <View className="flex-1">
                <AppText role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="small" tone="muted" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className={`gap-3 px-4 ${footer ? "pb-3" : ""}`}>{children}</View>
            </ScrollView>
            {footer && <View className="gap-2 border-t border-hairline px-4 pt-3">{footer}</View>}
          </View>
        </RiseIn>
      </KeyboardAvoidingView>
      <OverlayHost inSheet />
    </ModalLayer>
  );
}
