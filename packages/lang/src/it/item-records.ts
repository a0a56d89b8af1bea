export const itemRecords = {
  current: { manager: 'Prenotazione in corso', client: 'La sua prenotazione in corso' },
  next: 'Prossime prenotazioni',
  noneNext: 'Nessuna prenotazione futura.',
  past: 'Prenotazioni passate',
  swappedOut: 'Sostituito con un altro bene',
  readings: 'Letture del contatore',
}
