import "@/theme/global.css";

import { Stack } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { CrashScreen } from "@/components/navigation/crash-screen";
import { useAppReady } from "@/hooks/use-app-ready";
import { AppShell } from "@/providers/app-shell";

void preventAutoHideAsync();

export const unstable_settings = {
  // A link straight to an inner screen still has the tabs behind it.
  anchor: "(tabs)",
  screenErrorBoundary: CrashScreen,
};

export default function AppRoot(): ReactElement | null {
  const ready = useAppReady();

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
