export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  save: "Save",
  failed: "That didn't work",
  saveFailed: "Couldn't save",
  tabs: { map: "Map", library: "Library" },
  unsaved: {
    title: "Discard your changes?",
    body: "They have not been saved.",
    discard: "Discard",
    keep: "Keep editing",
  },
} as const;
