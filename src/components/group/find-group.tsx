import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OneFieldForm } from "@/components/account/one-field-form";
import { SettingCard } from "@/components/settings/setting-card";
import { Note } from "@/components/ui/note";
import { useCreateGroup, useJoinGroup } from "@/hooks/mutations/use-group-changes";
import { joinCodeRule, shownNameRule } from "@/lib/account/forms";
import { useGroupStore } from "@/store/group-store";

/** For a rider in no group. `problem` is why the server could not confirm that. */
export function FindGroup({ problem }: { problem: Error | null }): ReactElement {
  const { t } = useTranslation();
  const lost = useGroupStore((seat) => seat.lost);
  const join = useJoinGroup();
  const create = useCreateGroup();
  return (
    <>
      {lost && <Note kind="warning" text={t(`group.lost.${lost.why}`, { name: lost.name })} />}
      {problem && <Note kind="warning" text={problem.message} />}
      <SettingCard icon="enter-outline" title={t("group.join.title")}>
        <OneFieldForm
          field={{ label: t("group.join.label"), autoCapitalize: "characters", autoComplete: "off" }}
          rule={joinCodeRule()}
          button={{ label: t("group.join.action"), disabled: create.isPending }}
          change={join}
        />
      </SettingCard>
      <SettingCard icon="add-circle-outline" title={t("group.create.title")}>
        <OneFieldForm
          field={{ label: t("group.create.label"), autoCapitalize: "sentences", autoComplete: "off" }}
          rule={shownNameRule()}
          button={{ kind: "plain", label: t("group.create.action"), disabled: join.isPending }}
          change={create}
        />
      </SettingCard>
    </>
  );
}
