export const shell = {
  menu: "Menu",
  offline: "Sem conexão. GPS e alertas seguem.",
  offlineTag: "Sem conexão",
  crash: {
    title: "Esta tela parou de funcionar",
    body: "Sua biblioteca está a salvo. Tente de novo e reinicie o app se repetir.",
    bodyRiding: "Seu passeio continua: os alertas tocam e a gravação mantém os pontos.",
    retry: "Tentar de novo",
  },
};
