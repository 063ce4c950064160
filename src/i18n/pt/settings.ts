export const settings = {
  title: "Ajustes",
  language: "Idioma",
  night: {
    title: "Modo noturno",
    hint: "Auto segue o telefone.",
    auto: "Auto",
    on: "Sim",
    off: "Não",
  },
  units: {
    title: "Unidades",
    metric: "Métricas",
    imperial: "Imperiais",
  },
  alertMode: {
    title: "Alertas",
    hint: "Voz diz o que vem e a que distância. Som toca só um sinal.",
    voice: "Voz",
    sound: "Som",
  },
  offTrack: {
    title: "Alerta de desvio",
    hint: "Toca após 10 segundos além desta distância da trilha.",
    label: "Distância da trilha",
    range: "Digite uma distância de {{min}} a {{max}}.",
  },
};
