import { DarkTheme, DefaultTheme, router, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayHost } from "@/components/ui/overlay-host";
import { ThemeScope } from "@/components/ui/theme-scope";
import { useNight, usePalette } from "@/hooks/use-palette";
import { translator } from "@/i18n/translator";
import { receiveNotices } from "@/services/notifier";
import { followConnection } from "@/store/network-store";
import { showToast } from "@/store/toast-store";
import { runDownloads } from "@/tasks/offline-downloads";
import { receiveSentFiles } from "@/tasks/open-in";

import { ServerData } from "./server-data";

/** What every screen stands on: language, day or night, toasts and dialogs. */
export function AppShell({ children }: PropsWithChildren): ReactElement {
  const night = useNight();
  const { background } = usePalette();
  const navigationTheme = useMemo(() => {
    const base = night ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [night, background]);

  useEffect(() => receiveNotices(showToast), []);
  useEffect(() => followConnection(), []);
  useEffect(() => runDownloads(), []);
  useEffect(() => receiveSentFiles(() => router.navigate("/library")), []);
  // The window shows behind the keyboard and between screens, and must not flash white at night.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <I18nextProvider i18n={translator}>
      <ThemeProvider value={navigationTheme}>
        <ThemeScope>
          <StatusBar style={night ? "light" : "dark"} />
          <GestureHandlerRootView>
            <ServerData>{children}</ServerData>
          </GestureHandlerRootView>
          <OverlayHost />
        </ThemeScope>
      </ThemeProvider>
    </I18nextProvider>
  );
}
