import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/screen";

export default function OfflineRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen back title={t("offline.title")} />;
}
