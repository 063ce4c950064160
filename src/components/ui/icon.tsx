import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
