export const search = {
  label: 'Buscar en todo',
  placeholder: 'Nombre, número, teléfono o matrícula',
  hint: 'Encuentre una reserva, un cliente, un artículo o una factura.',
  noResults: 'No hay resultados para «{{search}}». Revise cómo está escrito o acorte la búsqueda.',
  resultCount: { one: '{{count}} resultado', other: '{{count}} resultados' },
  viewAll: {
    clients: 'Ver todos los clientes encontrados',
    items: 'Ver todos los artículos encontrados',
    bookings: 'Ver todas las reservas encontradas',
    invoices: 'Ver todas las facturas encontradas',
  },
  keys: { control: 'Ctrl', move: 'Moverse', open: 'Abrir' },
}
