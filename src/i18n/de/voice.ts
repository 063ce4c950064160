export const voice = {
  start: "Sprach-Wegpunkt",
  finish: "Sprach-Wegpunkt beenden",
  saved: "Sprach-Wegpunkt gespeichert",
  noFix: {
    title: "Noch keine Position",
    body: "Ein Sprach-Wegpunkt braucht GPS. Warte, bis die Karte dich zeigt.",
  },
  withoutAudio: "Position ohne Ton gespeichert",
  microphoneDenied: "Das Mikrofon ist nicht erlaubt. Erlaube es in den Einstellungen.",
  microphoneInUse: "Das Mikrofon nimmt schon auf.",
  nothingRecorded: "Das Mikrofon hat nichts aufgenommen.",
  play: "Sprachnotiz abspielen",
  stop: "Sprachnotiz stoppen",
  playFailed: "Sprachnotiz ließ sich nicht abspielen",
};
