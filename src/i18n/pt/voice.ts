export const voice = {
  start: "Ponto de voz",
  finish: "Concluir o ponto de voz",
  saved: "Ponto de voz salvo",
  noFix: {
    title: "Ainda sem posição",
    body: "Um ponto de voz precisa de GPS. Tente quando o mapa mostrar você.",
  },
  withoutAudio: "Posição salva sem áudio",
  microphoneDenied: "O microfone não é permitido. Você pode permiti-lo nos ajustes.",
  microphoneInUse: "O microfone já está gravando.",
  nothingRecorded: "O microfone não gravou nada.",
  play: "Ouvir a nota de voz",
  stop: "Parar a nota de voz",
  playFailed: "Não foi possível tocar a nota",
};
