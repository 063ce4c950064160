import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PlaceResults } from "@/components/plan/place-results";
import { leaveScreen, Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { MAX_QUERY_LENGTH, type Place } from "@/lib/api/search";
import { dropPin, showOnMap } from "@/store/map-store";

function goTo({ lat, lon, name }: Place): void {
  dropPin({ lat, lon, name });
  showOnMap({ lat, lon });
  leaveScreen();
}

export default function SearchRoute(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  return (
    <Screen back title={t("planning.search.title")}>
      <TextField
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        label={t("planning.search.field")}
        value={typed}
        onChangeText={setTyped}
      />
      <PlaceResults typed={typed} onPick={goTo} />
    </Screen>
  );
}
