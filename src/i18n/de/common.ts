export const common = {
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  save: "Speichern",
  failed: "Das hat nicht geklappt",
  saveFailed: "Speichern fehlgeschlagen",
  tabs: {
    map: "Karte",
    library: "Bibliothek",
  },
  unsaved: {
    title: "Änderungen verwerfen?",
    body: "Sie wurden nicht gespeichert.",
    discard: "Verwerfen",
    keep: "Weiter bearbeiten",
  },
};
