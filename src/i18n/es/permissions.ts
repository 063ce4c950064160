export const permissions = {
  location:
    "Tu posición se usa para seguir tracks, grabar salidas y avisarte de peligros. Tu grupo solo la ve si decides compartirla.",
  backgroundLocation:
    "Tu posición se usa para seguir grabando y avisando con el teléfono bloqueado. Tu grupo solo la ve si decides compartirla.",
  camera: "La cámara se usa para fotografiar un punto.",
  photos: "Tus fotos se usan para añadir una imagen a un punto.",
  microphone: "El micrófono se usa para grabar notas de voz y hablar con tu grupo.",
};
