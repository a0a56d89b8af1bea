export const deposits = {
  title: 'Caução',
  held: 'Caução retida',
  heldAmount: '{{amount}} em caução',
  settled: 'Não há mais caução retida',
  emptyHint: 'A caução de {{amount}} ainda não foi recebida.',
  cardTerminal: 'Máquina de cartão',
  kinds: {
    collect: 'Recebida',
    apply: 'Utilizada em {{number}}',
    refund: 'Reembolsada',
    reversal: 'Estornada de {{number}}',
  },
  collect: {
    label: 'Receber',
    title: 'Receber caução',
    description: 'Registre o valor recebido. Ele fica separado das faturas até você utilizá-lo ou reembolsá-lo.',
    done: 'Caução recebida',
  },
  apply: {
    label: 'Utilizar',
    title: 'Utilizar caução',
    description: 'Pague uma fatura com a caução retida de {{held}}.',
    invoiceOption: '{{number}} · {{amount}} a pagar',
    done: 'Caução utilizada',
  },
  refund: {
    label: 'Reembolsar',
    title: 'Reembolsar caução',
    description: 'Você tem {{held}} em caução. Devolva o valor e registre aqui.',
    stillOwed: 'O cliente ainda deve {{amount}} nesta reserva.',
    done: 'Caução reembolsada',
  },
}
