import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useDialogStore } from "@/store/dialog-store";

import { AppText } from "./app-text";
import { Button } from "./button";
import { ModalLayer } from "./modal-layer";
import { RiseIn } from "./rise-in";

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const open = useDialogStore((dialog) => dialog.open);
  if (!open) return null;
  const { title, body, action, refusal, destructive, answer } = open;
  return (
    <ModalLayer label={title} onDismiss={() => answer(false)}>
      <View pointerEvents="box-none" className="flex-1 justify-center px-6 py-16">
        <RiseIn>
          <View className="w-full max-w-sm shrink gap-2 self-center rounded-3xl border border-hairline bg-surface p-6">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <ScrollView className="mb-3">
              <AppText tone="muted">{body}</AppText>
            </ScrollView>
            <Button large label={action} kind={destructive ? "danger" : "gold"} onPress={() => answer(true)} />
            <Button large label={refusal ?? t("common.cancel")} kind="plain" onPress={() => answer(false)} />
          </View>
        </RiseIn>
      </View>
    </ModalLayer>
  );
}
