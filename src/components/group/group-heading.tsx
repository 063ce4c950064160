import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RoundButton } from "@/components/ui/round-button";
import { attempt } from "@/hooks/attempt";
import type { Group } from "@/lib/api/group";
import { shareCode } from "@/services/account/share-code";
import { notifier } from "@/services/notifier";

/** The name, and the join code with its share button. */
export function GroupHeading({ group: { name, code } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const share = async (): Promise<void> => {
    const outcome = await shareCode({ code, invitation: t("group.invite.message", { name, code }) });
    if (outcome === "copied") notifier.notify(t("group.invite.copied"));
  };
  return (
    <View>
      <AppText role="heading" variant="heading">
        {name}
      </AppText>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <AppText variant="small" tone="muted">
            {t("group.join.label")}
          </AppText>
          <AppText selectable testID="join-code" variant="figure" tone="accent" style={{ letterSpacing: 2 }}>
            {code}
          </AppText>
        </View>
        <RoundButton icon="share-social" label={t("group.invite.action")} onPress={() => attempt(share())} />
      </View>
    </View>
  );
}
