export const permissions = {
  location: "Votre position sert à suivre des traces, enregistrer vos sorties et signaler les dangers.",
  backgroundLocation: "Votre position sert à enregistrer et à alerter quand le téléphone est verrouillé.",
  camera: "L'appareil photo sert à photographier un repère.",
  photos: "Vos photos servent à illustrer un repère.",
  microphone: "Le micro sert à enregistrer des notes vocales.",
};
