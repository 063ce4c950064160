export const settings = {
  title: "Ajustes",
  language: "Idioma",
  night: {
    title: "Modo noche",
    hint: "Auto sigue al teléfono.",
    auto: "Auto",
    on: "Sí",
    off: "No",
  },
  units: {
    title: "Unidades",
    metric: "Métricas",
    imperial: "Imperiales",
  },
  alertMode: {
    title: "Avisos",
    hint: "Voz dice qué viene y a qué distancia. Sonido solo emite un tono.",
    voice: "Voz",
    sound: "Sonido",
  },
  offTrack: {
    title: "Aviso de desvío",
    hint: "Suena tras 10 segundos a más de esta distancia del track.",
    label: "Distancia al track",
    range: "Escribe una distancia de {{min}} a {{max}}.",
  },
};
