export const shell = {
  menu: "Menü",
  offline: "Offline. GPS und Warnungen laufen.",
  offlineTag: "Offline",
  crash: {
    title: "Diese Ansicht ist abgestürzt",
    body: "Deine Bibliothek ist sicher. Versuche es erneut und starte notfalls die App neu.",
    bodyRiding: "Deine Fahrt läuft weiter: Warnungen ertönen, und die Aufzeichnung bleibt erhalten.",
    retry: "Erneut versuchen",
  },
};
