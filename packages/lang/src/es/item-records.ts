export const itemRecords = {
  current: { manager: 'Reserva actual', client: 'Su reserva actual' },
  next: 'Próximas reservas',
  noneNext: 'No hay próximas reservas.',
  past: 'Reservas anteriores',
  swappedOut: 'Sustituido por otro artículo',
  readings: 'Lecturas del contador',
}
