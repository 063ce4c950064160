export const common = {
  back: "Voltar",
  cancel: "Cancelar",
  close: "Fechar",
  save: "Salvar",
  failed: "Não deu certo",
  saveFailed: "Não foi possível salvar",
  tabs: {
    map: "Mapa",
    library: "Biblioteca",
  },
  unsaved: {
    title: "Descartar as alterações?",
    body: "Elas não foram salvas.",
    discard: "Descartar",
    keep: "Continuar editando",
  },
};
