export const itemRecords = {
  current: { manager: 'Reserva atual', client: 'Sua reserva atual' },
  next: 'Próximas reservas',
  noneNext: 'Não há reservas futuras.',
  past: 'Reservas anteriores',
  swappedOut: 'Trocado por outro item',
  readings: 'Leituras do medidor',
}
