export const offline = { title: "Offline-Karten" };
