export const backend = {
  retry: "Erneut versuchen",
  errors: {
    noServer: "Diese App hat keinen Server.",
    unreachable: "Der Server ist nicht erreichbar. Prüfe die Verbindung.",
    badReply: "Die Antwort des Servers war nicht lesbar.",
    serverFault: "Der Server hatte ein Problem. Versuche es später.",
    tooManyRequests: "Zu viele Anfragen. Warte eine Minute.",
    noImagery: "Dieser Server hat keine Satellitenbilder.",
    startOutsideData: "Der Start liegt außerhalb der Karte oder fern offener Wege.",
    endOutsideData: "Das Ziel liegt außerhalb der Karte oder fern offener Wege.",
    noWayThrough: "Zwischen diesen Orten gibt es keinen offenen Weg.",
    samePlace: "Start und Ziel sind derselbe Ort.",
    routeTooLong: "Die Orte sind zu weit entfernt. Plane in Etappen.",
    routingBusy: "Der Server ist ausgelastet. Versuche es gleich wieder.",
    routingUnavailable: "Die Routenplanung läuft auf dem Server nicht.",
    tooManyStations: "Hier gibt es zu viele Tankstellen für eine Liste.",
  },
};
