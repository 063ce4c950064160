export const settings = {
  title: "Optionen",
  language: "Sprache",
  night: {
    title: "Nachtmodus",
    hint: "Auto folgt dem Telefon.",
    auto: "Auto",
    on: "An",
    off: "Aus",
  },
  units: {
    title: "Einheiten",
    metric: "Metrisch",
    imperial: "Meilen",
  },
  alertMode: {
    title: "Warnungen",
    hint: "Stimme sagt, was kommt und wie weit es ist. Ton spielt nur ein Signal.",
    voice: "Stimme",
    sound: "Ton",
  },
  offTrack: {
    title: "Warnung abseits des Tracks",
    hint: "Ertönt nach 10 Sekunden jenseits dieses Abstands.",
    label: "Abstand zum Track",
    range: "Gib eine Entfernung von {{min}} bis {{max}} ein.",
  },
};
