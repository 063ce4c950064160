import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { loadAccount, useAccountStore } from "@/store/account-store";

export function NoServer(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" title={t("account.noServer.title")} body={t("account.noServer.body")} />
  );
}

export function UnreadableAccount(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAccountStore((account) => account.unreadable)) return null;
  return (
    <FrostedCard>
      <Note kind="error" text={t("account.unreadable")} />
      <Button kind="plain" icon="refresh" label={t("backend.retry")} onPress={loadAccount} />
    </FrostedCard>
  );
}
