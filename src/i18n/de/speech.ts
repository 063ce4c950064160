export const speech = {
  offTrack: "Track verlassen",
  backOnTrack: "Zurück auf dem Track",
  signal: {
    lost: "GPS verloren",
    weak: "GPS schwach",
    good: "GPS wieder da",
  },
  delayed: "Warnungen sind verzögert. Lade das Telefon oder lass den Bildschirm an.",
  alertsOff: "Warnungen aus",
  recordingInterrupted: "Die App wurde beendet. Die Aufzeichnung ist pausiert.",
  storageFailing: "Die Fahrt kann nicht gespeichert werden. Gib Speicher frei.",
  test: "Tontest. So klingen die Warnungen.",
  notification: {
    title: "Fahrt läuft",
    body: "Warnungen bleiben bei gesperrtem Telefon aktiv.",
  },
  problem: {
    state: "Der Stand der letzten Fahrt war nicht lesbar. Starte das Folgen neu.",
    log: "Eine Aufzeichnung war ganz oder teilweise nicht lesbar. Ihre Datei bleibt erhalten.",
    trail: "Der Track, dem du gefolgt bist, ließ sich nicht öffnen.",
    waypoints: "Einige Wegpunkte waren nicht lesbar und warnen nicht.",
    settings: "Deine Optionen waren nicht lesbar. Es gelten die Standardwerte.",
    interrupted: "Die Wiedergabe wurde unterbrochen.",
    emptyRecording: "Es wurden keine Punkte aufgezeichnet, also gibt es nichts zu speichern.",
  },
};
