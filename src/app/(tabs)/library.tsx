import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { chooseGpxFiles } from "@/components/library/choose-files";
import { EmptyLibrary } from "@/components/library/empty-library";
import { ImportSheet } from "@/components/library/import-sheet";
import { LibraryProblem } from "@/components/library/library-problem";
import { TrailList } from "@/components/library/trail-list";
import { type Shelf, SHELVES } from "@/components/library/use-shelf-list";
import { WaypointList } from "@/components/library/waypoint-list";
import { Button } from "@/components/ui/button";
import { PillChoice } from "@/components/ui/pill-choice";
import { Screen } from "@/components/ui/screen";
import { useLibraryStore } from "@/store/library-store";

export default function LibraryRoute(): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<Shelf>("track");
  const problem = useLibraryStore((library) => library.problem);
  const empty = useLibraryStore(({ trails, waypoints }) => trails.length + waypoints.length === 0) && problem === null;

  return (
    <Screen
      title={t("library.title")}
      scroll={false}
      action={!empty && <Button icon="download-outline" label={t("library.importGpx")} onPress={chooseGpxFiles} />}
    >
      {problem !== null && <LibraryProblem problem={problem} />}
      {empty ? (
        <EmptyLibrary />
      ) : (
        <>
          <View className="px-4 pb-3">
            <PillChoice
              label={t("library.shelves.label")}
              options={SHELVES.map((value) => ({ value, label: t(`library.shelves.${value}`) }))}
              value={shelf}
              onChange={setShelf}
            />
          </View>
          {shelf === "waypoint" ? <WaypointList /> : <TrailList key={shelf} kind={shelf} />}
        </>
      )}
      <ImportSheet onImported={setShelf} />
    </Screen>
  );
}
