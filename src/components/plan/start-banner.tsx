import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ride/banner";
import { PanelButton } from "@/components/ride/panel-button";
import { clearStart } from "@/store/plan-store";

/** Between making a pin the start and choosing the destination. */
export function StartBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner look="notice" icon="pin" title={t("planning.route.chooseEnd")} body={t("planning.route.chooseEndBody")}>
      <PanelButton
        icon="close"
        caption={t("common.cancel")}
        label={t("planning.route.clearStart")}
        onPress={clearStart}
      />
    </Banner>
  );
}
