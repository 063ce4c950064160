export const backend = {
  retry: "Reintentar",
  errors: {
    noServer: "Esta copia de la app no tiene servidor.",
    unreachable: "No se puede acceder al servidor. Revisa la conexión y reintenta.",
    badReply: "No se pudo leer la respuesta del servidor.",
    serverFault: "El servidor tuvo un problema. Reintenta más tarde.",
    tooManyRequests: "Demasiadas solicitudes. Espera un minuto.",
    noImagery: "Este servidor no tiene imágenes de satélite.",
    startOutsideData: "El inicio está fuera del mapa o lejos de toda vía abierta.",
    endOutsideData: "El destino está fuera del mapa o lejos de toda vía abierta.",
    noWayThrough: "No hay vía abierta entre estos lugares.",
    samePlace: "El inicio y el destino son el mismo lugar.",
    routeTooLong: "Están demasiado lejos. Planifica por etapas.",
    routingBusy: "El servidor está ocupado. Reintenta en un momento.",
    routingUnavailable: "El servidor no calcula rutas ahora.",
    tooManyStations: "Hay demasiadas gasolineras para mostrarlas.",
  },
};
