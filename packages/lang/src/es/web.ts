export const web = {
  skipToContent: 'Saltar al contenido',
  moreActionsFor: 'Más acciones para {{name}}',
  showOptions: 'Mostrar opciones',
  hideOptions: 'Ocultar opciones',
  noSelection: 'Sin selección',
  resetFilters: 'Restablecer',
  sort: { ascending: '{{label}}, ascendente', descending: '{{label}}, descendente' },
  paging: {
    range: 'Filas {{first}} a {{last}}',
    previous: 'Página anterior',
    next: 'Página siguiente',
    failed: 'No se ha podido cargar más. Inténtelo de nuevo.',
  },
  notFound: {
    title: 'Página no encontrada',
    hint: 'Esta página no existe o no está disponible para usted.',
    action: 'Ir a la página de inicio',
  },
  error: {
    title: 'No se ha podido mostrar esta página',
    unexpected: 'Algo ha fallado. Suele bastar con recargar.',
    outdated: 'Puede que Rentlark se haya actualizado. Recargue para obtener la última versión.',
    offline: 'Aún no está guardada en este dispositivo. Recargue cuando vuelva a tener conexión.',
    reload: 'Recargar',
  },
}
