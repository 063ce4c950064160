import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PillChoice } from "@/components/ui/pill-choice";
import { BASE_MAPS, type BaseMap } from "@/types/settings";

const ICONS = { topo: "map", satellite: "earth" } as const;

interface BaseMapChoiceProps {
  large?: boolean;
  value: BaseMap;
  onChange(style: BaseMap): void;
}

export function BaseMapChoice(props: BaseMapChoiceProps): ReactElement {
  const { t } = useTranslation();
  const options = BASE_MAPS.map((value) => ({ value, icon: ICONS[value], label: t(`planning.layers.${value}`) }));
  return <PillChoice {...props} label={t("planning.layers.style")} options={options} />;
}
