export const common = {
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  save: "Enregistrer",
  failed: "Cela n'a pas marché",
  saveFailed: "Enregistrement impossible",
  tabs: {
    map: "Carte",
    library: "Bibliothèque",
  },
  unsaved: {
    title: "Abandonner les modifications ?",
    body: "Elles ne sont pas enregistrées.",
    discard: "Abandonner",
    keep: "Continuer",
  },
};
