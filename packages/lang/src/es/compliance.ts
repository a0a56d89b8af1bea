export const compliance = {
  emptyHint: 'Ningún documento falta, ha caducado ni caduca en los próximos {{count}} días.',
  daysAgo: { one: 'Ayer', other: 'Hace {{count}} días' },
  daysLeft: { one: 'Mañana', other: 'En {{count}} días' },
  today: 'Hoy',
  allDocuments: 'Todos los documentos',
}
