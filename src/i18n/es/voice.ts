export const voice = {
  start: "Punto de voz",
  finish: "Terminar el punto de voz",
  saved: "Punto de voz guardado",
  noFix: {
    title: "Aún no hay posición",
    body: "Un punto de voz necesita GPS. Reintenta cuando el mapa te sitúe.",
  },
  withoutAudio: "Posición guardada sin audio",
  microphoneDenied: "El micrófono no está permitido. Puedes permitirlo en los ajustes.",
  microphoneInUse: "El micrófono ya está grabando.",
  nothingRecorded: "El micrófono no grabó nada.",
  play: "Oír la nota de voz",
  stop: "Parar la nota de voz",
  playFailed: "No se pudo reproducir la nota",
};
