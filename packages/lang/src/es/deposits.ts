export const deposits = {
  title: 'Fianza',
  held: 'Fianza en depósito',
  heldAmount: '{{amount}} en depósito',
  settled: 'Ya no queda fianza en depósito',
  emptyHint: 'Aún no se ha cobrado la fianza de {{amount}}.',
  cardTerminal: 'Terminal de pago',
  kinds: {
    collect: 'Cobrada',
    apply: 'Aplicada a {{number}}',
    refund: 'Reembolsada',
    reversal: 'Repuesta desde {{number}}',
  },
  collect: {
    label: 'Cobrar',
    title: 'Cobrar fianza',
    description: 'Registre el dinero recibido. Se mantiene aparte de las facturas hasta que lo aplique o lo reembolse.',
    done: 'Fianza cobrada',
  },
  apply: {
    label: 'Aplicar',
    title: 'Aplicar fianza',
    description: 'Pague una factura con la fianza de {{held}} que tiene en depósito.',
    invoiceOption: '{{number}} · {{amount}} por pagar',
    done: 'Fianza aplicada',
  },
  refund: {
    label: 'Reembolsar',
    title: 'Reembolsar fianza',
    description: 'Tiene {{held}} en depósito. Devuelva el dinero y regístrelo aquí.',
    stillOwed: 'El cliente aún debe {{amount}} de esta reserva.',
    done: 'Fianza reembolsada',
  },
}
