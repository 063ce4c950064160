export const permissions = {
  location: "Tu posición se usa para seguir tracks, grabar salidas y avisarte de peligros.",
  backgroundLocation: "Tu posición se usa para seguir grabando y avisando con el teléfono bloqueado.",
  camera: "La cámara se usa para fotografiar un punto.",
  photos: "Tus fotos se usan para añadir una imagen a un punto.",
  microphone: "El micrófono se usa para grabar notas de voz.",
};
