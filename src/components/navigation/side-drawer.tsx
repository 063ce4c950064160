import Constants from "expo-constants";
import { router } from "expo-router";
import { type ComponentProps, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ModalLayer } from "@/components/ui/modal-layer";
import { RoundButton } from "@/components/ui/round-button";
import { usePalette } from "@/hooks/use-palette";

import { DRAWER_LINKS } from "./drawer-links";

const WIDTH_DP = 320;

function SideDrawer({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom, left } = useSafeAreaInsets();
  const offset = useSharedValue(-WIDTH_DP);
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <ModalLayer label={t("shell.menu")} onDismiss={onClose}>
      <Animated.View style={[{ flex: 1, width: "82%", maxWidth: WIDTH_DP }, sliding]}>
        <View
          className="flex-1 border-r border-hairline bg-background"
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="min-h-[72px] flex-row items-center gap-3 px-4 py-3">
            <AppText role="heading" variant="title" className="flex-1">
              {t("shell.menu")}
            </AppText>
            <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="px-2">
            {DRAWER_LINKS.map(({ href, icon, title }) => (
              <Pressable
                key={href}
                role="button"
                aria-label={t(title)}
                onPress={() => {
                  onClose();
                  router.push(href);
                }}
                className="min-h-14 flex-row items-center gap-4 rounded-2xl px-3 active:bg-selected"
              >
                <Icon name={icon} color={palette.accent} />
                <AppText variant="strong" className="flex-1">
                  {t(title)}
                </AppText>
                <Icon name="chevron-forward" size={18} color={palette.muted} />
              </Pressable>
            ))}
          </ScrollView>
          <View className="border-t border-hairline px-5 py-4">
            <AppText variant="small" tone="muted">
              {Constants.expoConfig?.name} {Constants.expoConfig?.version}
            </AppText>
          </View>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

/** The drawer goes when its button does, so it never hides a hazard card. */
export function DrawerButton({ look }: Pick<ComponentProps<typeof RoundButton>, "look">): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <RoundButton look={look} icon="menu" label={t("shell.menu")} onPress={() => setOpen(true)} />
      {open && <SideDrawer onClose={() => setOpen(false)} />}
    </View>
  );
}
