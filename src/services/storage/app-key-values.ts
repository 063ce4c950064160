import AsyncStorage from "@react-native-async-storage/async-storage";

import { translator } from "@/i18n/translator";

import type { KeyValues } from "./disk";
import { withPlainFailure } from "./failed-write";

export const appKeyValues: KeyValues = {
  getItem: (key) =>
    AsyncStorage.getItem(key).catch((cause: unknown) => {
      throw new Error(translator.t("library.storage.unreadable"), { cause });
    }),
  setItem: withPlainFailure((key, value) => AsyncStorage.setItem(key, value)),
};
