export const offline = { title: "Mapas sin conexión" };
