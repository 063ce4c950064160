export const permissions = {
  location:
    "Votre position sert à suivre des traces, enregistrer vos sorties et signaler les dangers. Votre groupe ne la voit que si vous la partagez.",
  backgroundLocation:
    "Votre position sert à enregistrer et à alerter quand le téléphone est verrouillé. Votre groupe ne la voit que si vous la partagez.",
  camera: "L'appareil photo sert à photographier un repère.",
  photos: "Vos photos servent à illustrer un repère.",
  microphone: "Le micro sert à enregistrer des notes vocales et à parler à votre groupe.",
};
