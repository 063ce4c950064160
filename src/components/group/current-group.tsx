import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SharingToggle } from "@/components/live/sharing-toggle";
import { ChannelCard } from "@/components/live/talk-panel";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { attempt } from "@/hooks/attempt";
import { useCloseGroup } from "@/hooks/mutations/use-group-changes";
import type { Group } from "@/lib/api/group";
import { confirm } from "@/store/dialog-store";
import { leaveGroup } from "@/store/group-store";

import { GroupHeading } from "./group-heading";
import { MemberList } from "./member-list";

export function CurrentGroup({ group, userId }: { group: Group; userId: string }): ReactElement {
  const { t } = useTranslation();
  const closing = useCloseGroup();
  const isOwner = group.ownerId === userId;

  const ask = (what: "leave" | "close", body: string): Promise<boolean> =>
    confirm({
      title: t(`group.${what}.title`, { name: group.name }),
      body,
      action: t(`group.${what}.action`),
      destructive: true,
    });
  const leave = async (): Promise<void> => {
    const sure = await ask("leave", t(isOwner ? "group.leave.bodyOwner" : "group.leave.body"));
    if (sure) await attempt(leaveGroup(), t("common.saveFailed"));
  };
  const close = async (): Promise<void> => {
    if (await ask("close", t("group.close.body"))) closing.mutate(group.id);
  };

  return (
    <>
      <FrostedCard>
        <GroupHeading group={group} />
        <View className="h-px bg-hairline" />
        <SharingToggle />
      </FrostedCard>
      <MemberList group={group} userId={userId} />
      <ChannelCard />
      <Button kind="plain" icon="exit-outline" label={t("group.leave.action")} onPress={leave} />
      {isOwner && (
        <Button
          kind="danger"
          icon="close-circle-outline"
          label={t("group.close.action")}
          busy={closing.isPending}
          onPress={close}
        />
      )}
    </>
  );
}
