export const shell = {
  menu: "Menu",
  offline: "Hors ligne. GPS et alertes actifs.",
  offlineTag: "Hors ligne",
  crash: {
    title: "Cet écran ne fonctionne plus",
    body: "Votre bibliothèque est intacte. Réessayez, et relancez l'appli si cela revient.",
    bodyRiding: "Votre sortie continue : les alertes sonnent et l'enregistrement garde ses points.",
    retry: "Réessayer",
  },
};
