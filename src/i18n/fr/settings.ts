export const settings = {
  title: "Réglages",
  language: "Langue",
  night: {
    title: "Mode nuit",
    hint: "Auto suit le téléphone.",
    auto: "Auto",
    on: "Oui",
    off: "Non",
  },
  units: {
    title: "Unités",
    metric: "Métriques",
    imperial: "Impériales",
  },
  alertMode: {
    title: "Alertes",
    hint: "Voix annonce ce qui vient et sa distance. Son joue seulement un signal.",
    voice: "Voix",
    sound: "Son",
  },
  offTrack: {
    title: "Alerte hors trace",
    hint: "Sonne après 10 secondes au-delà de cette distance.",
    label: "Distance à la trace",
    range: "Saisissez une distance de {{min}} à {{max}}.",
  },
};
