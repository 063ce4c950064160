export const shell = {
  menu: "Menú",
  offline: "Sin conexión. GPS y avisos siguen.",
  offlineTag: "Sin conexión",
  crash: {
    title: "Esta pantalla dejó de funcionar",
    body: "Tu biblioteca está a salvo. Reintenta, y reinicia la app si se repite.",
    bodyRiding: "Tu salida continúa: los avisos suenan y la grabación conserva sus puntos.",
    retry: "Reintentar",
  },
};
