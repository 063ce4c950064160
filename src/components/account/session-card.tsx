import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { attempt } from "@/hooks/attempt";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { type Session, signOutHere } from "@/store/account-store";
import { confirm } from "@/store/dialog-store";

import { Avatar } from "./avatar";

export function SessionCard({ session: { displayName, phone } }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const signOut = async (): Promise<void> => {
    const sure = await confirm({
      title: t("account.signOut.title"),
      body: t("account.signOut.body"),
      action: t("account.signOut.action"),
    });
    if (sure) await attempt(signOutHere(), t("common.saveFailed"));
  };
  return (
    <FrostedCard>
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <AppText variant="small" tone="muted">
            {t("account.signedIn")}
          </AppText>
          {displayName !== "" && <AppText variant="heading">{displayName}</AppText>}
          <AppText variant="label" tone="accent">
            {writePhoneNumber(phone)}
          </AppText>
        </View>
      </View>
      <Button kind="plain" icon="log-out-outline" label={t("account.signOut.action")} onPress={signOut} />
    </FrostedCard>
  );
}
