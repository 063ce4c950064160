import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoServer, UnreadableAccount } from "@/components/account/account-problems";
import { CurrentGroup } from "@/components/group/current-group";
import { FindGroup } from "@/components/group/find-group";
import { TalkPanel } from "@/components/live/talk-panel";
import { DrawerButton } from "@/components/navigation/side-drawer";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useAccountRefresh } from "@/hooks/queries/use-account-refresh";
import { SERVER_URL } from "@/services/backend/address";
import { useAccountStore } from "@/store/account-store";
import { useGroupStore } from "@/store/group-store";
import { TAB_BAR } from "@/theme/metrics";

function GroupContent(): ReactElement {
  const { t } = useTranslation();
  const userId = useAccountStore((account) => account.session?.userId);
  const group = useGroupStore((seat) => seat.group);
  const problem = useAccountRefresh("group");

  if (!SERVER_URL) return <NoServer />;
  if (userId) return group ? <CurrentGroup group={group} userId={userId} /> : <FindGroup problem={problem} />;
  return (
    <>
      <UnreadableAccount />
      <EmptyState icon="people-outline" title={t("group.prompt.title")} body={t("group.prompt.body")}>
        <Button icon="log-in-outline" label={t("account.signIn")} onPress={() => router.push("/account?next=group")} />
      </EmptyState>
    </>
  );
}

export default function GroupRoute(): ReactElement {
  const { t } = useTranslation();
  const inGroup = useGroupStore(({ group }) => group !== null);
  const underTabBar = <View style={{ height: TAB_BAR.height + TAB_BAR.margin }} />;
  const footer = inGroup && (
    <>
      <TalkPanel />
      {underTabBar}
    </>
  );
  return (
    <Screen title={t("group.title")} action={<DrawerButton />} footer={footer}>
      <GroupContent />
      {!inGroup && underTabBar}
    </Screen>
  );
}
