export const speech = {
  offTrack: "Hors trace",
  backOnTrack: "De retour sur la trace",
  signal: {
    lost: "GPS perdu",
    weak: "GPS faible",
    good: "GPS rétabli",
  },
  delayed: "Les alertes sont retardées. Chargez le téléphone ou gardez l'écran allumé.",
  alertsOff: "Alertes coupées",
  recordingInterrupted: "L'appli a été fermée. L'enregistrement est en pause.",
  storageFailing: "La sortie ne peut pas être enregistrée. Libérez de l'espace.",
  test: "Essai du son. Les alertes sonneront ainsi.",
  notification: {
    title: "Sortie en cours",
    body: "Les alertes restent actives, téléphone verrouillé.",
  },
  problem: {
    state: "La progression de la dernière sortie est illisible. Relancez le suivi.",
    log: "Un enregistrement est illisible, en tout ou en partie. Son fichier est conservé.",
    trail: "Impossible d'ouvrir la trace que vous suiviez.",
    waypoints: "Certains repères sont illisibles et n'alerteront pas.",
    settings: "Vos réglages sont illisibles. Ceux par défaut s'appliquent.",
    interrupted: "Le son a été interrompu.",
    emptyRecording: "Aucun point enregistré : rien à garder.",
  },
};
