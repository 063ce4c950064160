export const backend = {
  retry: "Réessayer",
  errors: {
    noServer: "Cette copie de l'appli n'a pas de serveur.",
    unreachable: "Serveur injoignable. Vérifiez la connexion et réessayez.",
    badReply: "La réponse du serveur est illisible.",
    serverFault: "Le serveur a eu un problème. Réessayez plus tard.",
    tooManyRequests: "Trop de requêtes. Attendez une minute.",
    noImagery: "Ce serveur n'a pas d'images satellite.",
    startOutsideData: "Le départ est hors de la carte ou loin de toute voie ouverte.",
    endOutsideData: "L'arrivée est hors de la carte ou loin de toute voie ouverte.",
    noWayThrough: "Aucune voie ouverte entre ces lieux.",
    samePlace: "Le départ et l'arrivée sont au même endroit.",
    routeTooLong: "Ces lieux sont trop éloignés. Planifiez par étapes.",
    routingBusy: "Le serveur est occupé. Réessayez dans un instant.",
    routingUnavailable: "Le calcul d'itinéraire est arrêté sur le serveur.",
    tooManyStations: "Trop de stations ici pour les lister.",
  },
};
