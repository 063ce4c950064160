export const speech = {
  offTrack: "Fora da trilha",
  backOnTrack: "De volta à trilha",
  signal: {
    lost: "GPS perdido",
    weak: "GPS fraco",
    good: "GPS recuperado",
  },
  delayed: "Os alertas estão atrasados. Carregue o telefone ou deixe a tela ligada.",
  alertsOff: "Alertas desligados",
  recordingInterrupted: "O app foi fechado. A gravação está pausada.",
  storageFailing: "Não é possível salvar o passeio. Libere espaço no telefone.",
  test: "Teste de som. Os alertas vão soar assim.",
  notification: {
    title: "Passeio em andamento",
    body: "Os alertas seguem com o telefone bloqueado.",
  },
  problem: {
    state: "Não foi possível ler o progresso do último passeio. Volte a seguir a trilha.",
    log: "Não foi possível ler uma gravação, ou parte dela. O arquivo foi mantido.",
    trail: "Não foi possível abrir a trilha que você seguia.",
    waypoints: "Alguns pontos não puderam ser lidos e não vão alertar.",
    settings: "Não foi possível ler seus ajustes. Os padrões estão em uso.",
    interrupted: "O som foi interrompido.",
    emptyRecording: "Nenhum ponto foi gravado; não há o que salvar.",
  },
};
