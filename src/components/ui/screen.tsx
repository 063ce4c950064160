import { router } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./app-text";
import { RoundButton } from "./round-button";

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Shows a back button. */
  back?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list. */
  scroll?: boolean;
}

/** Goes to the map when the screen was opened by a link and has nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function Screen({ title, back, action, footer, scroll = true, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-2xl flex-1 self-center">
        <View className="min-h-[72px] flex-row flex-wrap items-center content-center gap-3 px-4 py-3">
          {back && <RoundButton icon="arrow-back" label={t("common.back")} onPress={leaveScreen} />}
          <AppText role="heading" variant={back ? "heading" : "title"} className={back ? "flex-1" : "grow"}>
            {title}
          </AppText>
          {action}
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-4" style={{ paddingBottom: 16 + (footer ? 0 : bottom) }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View className="gap-2 border-t border-hairline px-4 pt-3" style={{ paddingBottom: Math.max(bottom, 12) }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
