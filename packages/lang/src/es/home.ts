export const home = {
  subtitle: 'Sus alquileres con {{businessName}}',
  browse: 'Explorar y reservar',
  active: 'Reservas en curso',
  upcoming: 'Próximas reservas',
  upcomingHint: 'No hay nada previsto. Mire qué hay libre y envíe una solicitud.',
  unpaid: 'Facturas sin pagar',
  unpaidHint: 'No tiene nada que pagar.',
  contact: '¿Necesita ayuda?',
  start: { today: 'Empieza hoy', inDays: { one: 'Empieza mañana', other: 'Empieza en {{count}} días' } },
  end: { today: 'Se devuelve hoy', inDays: { one: 'Se devuelve mañana', other: 'Se devuelve en {{count}} días' } },
}
