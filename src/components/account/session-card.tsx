import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { attempt } from "@/hooks/attempt";
import { useSignOutOthers } from "@/hooks/mutations/use-account-changes";
import { writePhoneNumber } from "@/lib/phone/phone-number";
import { notifier } from "@/services/notifier";
import { type Session, signOutHere } from "@/store/account-store";
import { confirm } from "@/store/dialog-store";

import { Avatar } from "./avatar";

function SignOutOthers({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useSignOutOthers();
  const action = t("account.signOutOthers.action");
  const ask = async (): Promise<void> => {
    if (!(await confirm({ title: t("account.signOutOthers.title"), body: t("account.signOutOthers.body"), action })))
      return;
    mutate(token, { onSuccess: () => notifier.notify(t("account.signOutOthers.done")) });
  };
  return <Button kind="plain" label={action} busy={isPending} onPress={ask} />;
}

export function SessionCard({ session: { displayName, phone, token } }: { session: Session }): ReactElement {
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
      <SignOutOthers token={token} />
    </FrostedCard>
  );
}
