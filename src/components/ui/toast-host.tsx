import { usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Notice } from "@/services/notifier";
import { useMapStore } from "@/store/map-store";
import { dismissToast, useToastStore } from "@/store/toast-store";
import { FLOATING_SHADOW } from "@/theme/metrics";
import { FIXED_COLORS } from "@/theme/palette";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { RiseIn } from "./rise-in";

const SHOWN_MS = { least: 2500, perCharacter: 50 };

function Toast({ id, title, body }: Notice & { id: number }): ReactElement {
  useEffect(() => {
    const text = body ? `${title}. ${body}` : title;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismissToast(id), SHOWN_MS.least + text.length * SHOWN_MS.perCharacter);
    return () => clearTimeout(timer);
  }, [id, title, body]);

  return (
    <RiseIn>
      <Pressable
        role="alert"
        onPress={() => dismissToast(id)}
        className="min-h-12 flex-row items-center gap-3 rounded-2xl border border-gold/50 bg-on-gold px-4 py-3 active:opacity-70"
        style={FLOATING_SHADOW}
      >
        <Icon name="information-circle" color={FIXED_COLORS.gold} />
        <View className="flex-1">
          <AppText variant="strong" tone="onDark">
            {title}
          </AppText>
          {body ? (
            <AppText variant="small" tone="onDarkMuted" numberOfLines={5}>
              {body}
            </AppText>
          ) : null}
        </View>
      </Pressable>
    </RiseIn>
  );
}

export function ToastHost(): ReactElement {
  const toasts = useToastStore((store) => store.toasts);
  const { top } = useSafeAreaInsets();
  const clearance = useMapStore((map) => map.clearance);
  // On the map a toast keeps to the clear part: under the hazard card and the banners, and beside SOS.
  const place =
    usePathname() === "/" && clearance
      ? { top: clearance.top, paddingLeft: 8, paddingRight: 72 }
      : { top: top + 12, paddingLeft: 16, paddingRight: 16 };
  return (
    <View pointerEvents="box-none" className="absolute w-full max-w-xl gap-2 self-center" style={place}>
      {toasts.map((toast) => (
        <Toast key={toast.id} {...toast} />
      ))}
    </View>
  );
}
