import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

/** The first letter of a name, beside the name itself. */
export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-gold/20">
      <AppText variant="heading" tone="accent" allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}
