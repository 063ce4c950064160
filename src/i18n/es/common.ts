export const common = {
  back: "Atrás",
  cancel: "Cancelar",
  close: "Cerrar",
  save: "Guardar",
  failed: "No ha funcionado",
  saveFailed: "No se pudo guardar",
  tabs: {
    map: "Mapa",
    library: "Biblioteca",
  },
  unsaved: {
    title: "¿Descartar los cambios?",
    body: "No se han guardado.",
    discard: "Descartar",
    keep: "Seguir editando",
  },
};
