export const backend = {
  retry: "Tentar de novo",
  errors: {
    noServer: "Esta cópia do app não tem servidor.",
    unreachable: "Sem acesso ao servidor. Verifique a conexão e tente de novo.",
    badReply: "Não foi possível ler a resposta do servidor.",
    serverFault: "O servidor teve um problema. Tente mais tarde.",
    tooManyRequests: "Muitas solicitações. Espere um minuto.",
    noImagery: "Este servidor não tem imagens de satélite.",
    startOutsideData: "O início está fora do mapa ou longe de uma via aberta.",
    endOutsideData: "O destino está fora do mapa ou longe de uma via aberta.",
    noWayThrough: "Não há via aberta entre estes lugares.",
    samePlace: "O início e o destino são o mesmo lugar.",
    routeTooLong: "Estão longe demais. Planeje por etapas.",
    routingBusy: "O servidor está ocupado. Tente em instantes.",
    routingUnavailable: "O servidor não está calculando rotas.",
    tooManyStations: "Há postos demais aqui para listar.",
  },
};
