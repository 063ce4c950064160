import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/account/avatar";
import { SettingCard } from "@/components/settings/setting-card";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { RoundButton } from "@/components/ui/round-button";
import { useRemoveMember } from "@/hooks/mutations/use-group-changes";
import { useMembers } from "@/hooks/use-members";
import { usePalette } from "@/hooks/use-palette";
import type { Group } from "@/lib/api/group";
import type { SeenMember } from "@/lib/live/roster";
import { confirm } from "@/store/dialog-store";

function lastSeen(t: TFunction, { sharing, lastSeenMs }: SeenMember): string {
  if (lastSeenMs === null) return t(sharing ? "group.members.noPosition" : "group.members.hidden");
  const minutes = Math.floor(lastSeenMs / 60_000);
  if (minutes < 1) return t("group.members.seenNow");
  if (minutes < 60) return t("group.members.seenMinutes", { minutes });
  return t("group.members.seenHours", { hours: Math.floor(minutes / 60) });
}

function MemberRow({ member, tags, action }: { member: SeenMember; tags: string[]; action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="listitem" className="flex-row items-center gap-3">
      <Avatar name={member.displayName} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="strong" className="max-w-full shrink">
            {member.displayName}
          </AppText>
          {tags.map((tag) => (
            <AppText key={tag} variant="caption" className="overflow-hidden rounded-full bg-selected px-2 py-0.5">
              {tag}
            </AppText>
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="small" tone="muted">
            {lastSeen(t, member)}
          </AppText>
          {member.stale && member.lastSeenMs !== null && (
            <View className="flex-row items-center gap-1">
              <Icon name="time-outline" size={15} color={palette.accent} />
              <AppText variant="label" tone="accent">
                {t("group.members.stale")}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {action}
    </View>
  );
}

function RemoveButton({ groupId, member }: { groupId: string; member: SeenMember }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useRemoveMember(groupId);
  const name = member.displayName;
  const remove = async (): Promise<void> => {
    if (isPending) return;
    const sure = await confirm({
      title: t("group.remove.title", { name }),
      body: t("group.remove.body"),
      action: t("group.remove.action"),
      destructive: true,
    });
    if (sure) mutate(member.userId);
  };
  const icon = isPending ? "hourglass-outline" : "person-remove-outline";
  return <RoundButton icon={icon} label={t("group.remove.named", { name })} onPress={remove} />;
}

export function MemberList({ group, userId }: { group: Group; userId: string }): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const hint = members.length > 1 ? undefined : t(members.length ? "group.members.alone" : "group.members.waiting");
  return (
    <SettingCard icon="people-outline" title={t("group.members.title")} hint={hint}>
      {members.length > 0 && (
        <View role="list" className="gap-3">
          {members.map((member) => {
            const isMe = member.userId === userId;
            const tags = [
              ...(isMe ? [t("group.members.you")] : []),
              ...(member.userId === group.ownerId ? [t("group.members.owner")] : []),
            ];
            const action = group.ownerId === userId && !isMe && <RemoveButton groupId={group.id} member={member} />;
            return <MemberRow key={member.userId} member={member} tags={tags} action={action} />;
          })}
        </View>
      )}
    </SettingCard>
  );
}
