import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useAccountRefresh } from "@/hooks/queries/use-account-refresh";
import { isUnnamed } from "@/lib/account/forms";
import { SERVER_URL } from "@/services/backend/address";
import { useAccountStore } from "@/store/account-store";

import { NoServer, UnreadableAccount } from "./account-problems";
import { NameCard } from "./name-card";
import { SessionCard } from "./session-card";
import { SignIn } from "./sign-in";

const backToGroup = (): void => router.dismissTo("/group");

/** `forGroup` is a rider who came from the Group tab, and goes back there once signed in and named. */
export function RiderAccount({ forGroup }: { forGroup: boolean }): ReactElement {
  const { t } = useTranslation();
  const session = useAccountStore((account) => account.session);
  useAccountRefresh("name");

  const done = forGroup && session !== null && !isUnnamed(session.displayName);
  useEffect(() => {
    if (done) backToGroup();
  }, [done]);

  return (
    <Screen back title={t("account.title")}>
      {!SERVER_URL ? (
        <NoServer />
      ) : !session ? (
        <>
          <UnreadableAccount />
          <SignIn />
        </>
      ) : (
        <>
          {!forGroup && <SessionCard session={session} />}
          <NameCard key={session.displayName} displayName={session.displayName} />
          {forGroup && <Button kind="plain" label={t("account.name.later")} onPress={backToGroup} />}
        </>
      )}
    </Screen>
  );
}
