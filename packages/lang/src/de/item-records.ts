export const itemRecords = {
  current: { manager: 'Laufende Buchung', client: 'Ihre laufende Buchung' },
  next: 'Nächste Buchungen',
  noneNext: 'Es stehen keine Buchungen an.',
  past: 'Frühere Buchungen',
  swappedOut: 'Ausgetauscht',
  readings: 'Zählerstände',
}
