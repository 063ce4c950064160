export const offline = { title: "Mapas offline" };
