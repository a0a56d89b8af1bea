export const deposits = {
  title: 'Cauzione',
  held: 'Cauzione in deposito',
  heldAmount: '{{amount}} in deposito',
  settled: 'Non c’è più cauzione in deposito',
  emptyHint: 'La cauzione di {{amount}} non è ancora stata incassata.',
  cardTerminal: 'POS',
  kinds: {
    collect: 'Incassata',
    apply: 'Utilizzata per {{number}}',
    refund: 'Rimborsata',
    reversal: 'Ripristinata da {{number}}',
  },
  collect: {
    label: 'Incassa',
    title: 'Incassa cauzione',
    description: 'Registri la somma ricevuta. Resta separata dalle fatture finché non la utilizza o la rimborsa.',
    done: 'Cauzione incassata',
  },
  apply: {
    label: 'Utilizza',
    title: 'Utilizza cauzione',
    description: 'Paghi una fattura con la cauzione di {{held}} in deposito.',
    invoiceOption: '{{number}} · {{amount}} da pagare',
    done: 'Cauzione utilizzata',
  },
  refund: {
    label: 'Rimborsa',
    title: 'Rimborsa cauzione',
    description: 'Ha in deposito {{held}}. Restituisca la somma, poi la registri qui.',
    stillOwed: 'Il cliente deve ancora {{amount}} per questa prenotazione.',
    done: 'Cauzione rimborsata',
  },
}
