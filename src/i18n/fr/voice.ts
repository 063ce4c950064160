export const voice = {
  start: "Repère vocal",
  finish: "Terminer le repère vocal",
  saved: "Repère vocal enregistré",
  noFix: {
    title: "Pas encore de position",
    body: "Un repère vocal nécessite le GPS. Réessayez quand la carte vous situe.",
  },
  withoutAudio: "Position enregistrée sans son",
  microphoneDenied: "Le micro n'est pas autorisé. Autorisez-le dans les réglages.",
  microphoneInUse: "Le micro enregistre déjà.",
  nothingRecorded: "Le micro n'a rien enregistré.",
  play: "Écouter la note vocale",
  stop: "Arrêter la note vocale",
  playFailed: "Lecture de la note impossible",
};
