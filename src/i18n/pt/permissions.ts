export const permissions = {
  location:
    "Sua posição é usada para seguir trilhas, gravar passeios e avisar dos perigos. Seu grupo só a vê se você a compartilhar.",
  backgroundLocation:
    "Sua posição é usada para gravar e alertar com o telefone bloqueado. Seu grupo só a vê se você a compartilhar.",
  camera: "A câmera é usada para fotografar um ponto.",
  photos: "Suas fotos são usadas para ilustrar um ponto.",
  microphone: "O microfone é usado para gravar notas de voz e falar com o seu grupo.",
};
