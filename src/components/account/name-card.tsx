import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SettingCard } from "@/components/settings/setting-card";
import { useChangeName } from "@/hooks/mutations/use-account-changes";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { isUnnamed, shownNameRule } from "@/lib/account/forms";

import { OneFieldForm } from "./one-field-form";

/** Give it `displayName` as its key, so that it starts again from each saved name. */
export function NameCard({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const unnamed = isUnnamed(displayName);
  const saved = unnamed ? "" : displayName;
  const [typed, setTyped] = useState(saved);
  const changed = typed.trim() !== saved;
  useLeaveGuard(changed);
  return (
    <SettingCard
      icon="id-card-outline"
      title={t(unnamed ? "account.name.ask" : "account.name.title")}
      hint={t("account.name.about")}
    >
      <OneFieldForm
        field={{ label: t("account.name.label"), autoCapitalize: "words", autoComplete: "given-name" }}
        initial={saved}
        rule={shownNameRule()}
        button={{ icon: "checkmark", label: t("common.save"), disabled: !changed && !unnamed }}
        change={useChangeName()}
        onType={setTyped}
      />
    </SettingCard>
  );
}
