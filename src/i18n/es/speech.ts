export const speech = {
  offTrack: "Fuera del track",
  backOnTrack: "De vuelta en el track",
  signal: {
    lost: "GPS perdido",
    weak: "GPS débil",
    good: "GPS recuperado",
  },
  delayed: "Los avisos llegan tarde. Carga el teléfono o deja la pantalla encendida.",
  alertsOff: "Avisos apagados",
  recordingInterrupted: "La app se cerró. La grabación está en pausa.",
  storageFailing: "No se puede guardar la salida. Libera espacio en el teléfono.",
  test: "Prueba de sonido. Así sonarán los avisos.",
  notification: {
    title: "Salida en curso",
    body: "Los avisos siguen con el teléfono bloqueado.",
  },
  problem: {
    state: "No se pudo leer el progreso de la última salida. Vuelve a seguir el track.",
    log: "No se pudo leer una grabación, o parte de ella. Su archivo se conserva.",
    trail: "No se pudo abrir el track que seguías.",
    waypoints: "Algunos puntos no se pudieron leer y no avisarán.",
    settings: "No se pudieron leer tus ajustes. Se usan los predeterminados.",
    interrupted: "El sonido se interrumpió.",
    emptyRecording: "No se grabó ningún punto; no hay nada que guardar.",
  },
};
