export const offline = { title: "Cartes hors ligne" };
