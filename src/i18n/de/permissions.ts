export const permissions = {
  location:
    "Deine Position dient dazu, Tracks zu folgen, Fahrten aufzuzeichnen und vor Gefahren zu warnen. Deine Gruppe sieht sie nur, wenn du sie teilst.",
  backgroundLocation:
    "Deine Position dient dazu, auch bei gesperrtem Telefon aufzuzeichnen und zu warnen. Deine Gruppe sieht sie nur, wenn du sie teilst.",
  camera: "Die Kamera dient dazu, einen Wegpunkt zu fotografieren.",
  photos: "Deine Fotos dienen dazu, einem Wegpunkt ein Bild hinzuzufügen.",
  microphone: "Das Mikrofon dient dazu, Sprachnotizen aufzunehmen und mit deiner Gruppe zu sprechen.",
};
